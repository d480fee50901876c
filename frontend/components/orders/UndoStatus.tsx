import { latestStanding } from '@optical-shop/domain/credits';
import { changesGoods } from '@optical-shop/domain/order-history';
import { statusUndoSchema } from '@optical-shop/domain/order-requests';
import { undoOf, type Undo } from '@optical-shop/domain/order-status';
import type { Order } from '@optical-shop/domain/orders';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useUndoStatus } from '../../hooks/course';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';
import { Text } from '../ui/Text';

/** The way back that the status table gives this person, if any. */
export function UndoStatus({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  // The status that the dialog was opened at: it must not turn into the next step back.
  const [askedAt, setAskedAt] = useState<Order['status']>();
  const undo = undoOf(order.status);
  const isBarred = order.walk_in || latestStanding([...order.returns, ...order.credits]);
  if (!undo || (undo.ownerOnly && !isOwner) || isBarred) return null;
  return (
    <>
      <SaveButton
        quiet
        kind="outline"
        className="grow"
        icon="play-back"
        label={t(`course.undo.${undo.name}`)}
        onPress={() => setAskedAt(order.status)}
      />
      {askedAt === order.status && (
        <UndoDialog order={order} undo={undo} onClose={() => setAskedAt(undefined)} />
      )}
    </>
  );
}

function UndoDialog({
  order,
  undo,
  onClose,
}: {
  order: Order;
  undo: Undo;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useCheckedForm(statusUndoSchema, { reason: '' });
  const save = useUndoStatus(order, { form, onDone: onClose, onAlreadySaved: onClose });
  const action = t(`course.undo.${undo.name}`);
  return (
    <FormDialog
      title={action}
      saveLabel={action}
      form={form}
      onSubmit={save.run}
      pending={save.pending}
      onClose={onClose}
    >
      <Text>{t(`course.undo.effect.${undo.name}`, { number: order.order_no })}</Text>
      <FormText form={form} name="reason" label={t('orders.reason')} autoFocus />
    </FormDialog>
  );
}

export function isChangedSinceReady({ status, status_events, history }: Order): boolean {
  const madeReady = status_events.filter(({ from }) => from === 'pending').at(-1)?.at ?? '';
  return (
    status === 'ready' &&
    history.some(
      (event) =>
        event.kind === 'edited' && event.at > madeReady && event.changes.some(changesGoods),
    )
  );
}

export function ChangedSinceReady({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const undo = useUndoStatus(order);
  return (
    <Notice tone="amber" message={t('course.undo.changed')}>
      <SaveButton
        quiet
        tone="amber"
        label={t('course.undo.offer')}
        busy={undo.pending}
        onPress={() => undo.run({ reason: t('course.undo.changedReason') })}
      />
    </Notice>
  );
}
