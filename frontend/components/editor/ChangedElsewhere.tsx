import { isOpen } from '@optical-shop/domain/order-status';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrder } from '../../hooks/orders';
import { contentsOf, editOf } from '../../utils/draft/draft';
import { changedParts, isSavedAs, mergedWith } from '../../utils/draft/merge';
import type { EditedOrder } from '../../utils/draft/schema';
import { holdsWork } from '../../utils/draft/stored-drafts';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useOpenEditor } from './editor-context';

interface Props {
  began: EditedOrder;
  /** Shown while the edit's copy of the order is still the latest. */
  children: ReactNode;
}

/** Watches the order under an edit, and says so when another device has changed or closed it. */
export function ChangedElsewhere({ began, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { draft, change, finish, pending } = useOpenEditor();
  const latest = useOrder(began.id).data;
  // Until something is changed here, there is nothing to combine.
  const newer = latest && latest.version > began.version && !holdsWork(draft) ? latest : undefined;
  const adopted = newer && isOpen(newer.status) && !pending ? newer : undefined;
  useEffect(() => {
    if (adopted) change((now) => (holdsWork(now) ? {} : editOf(adopted, now)));
  }, [adopted, change]);
  if (pending || !latest || adopted) return children;

  const giveUp = (
    <Button
      kind="outline"
      tone="gray"
      label={t('editor.dropAndOpen')}
      onPress={() => finish(latest.id)}
    />
  );
  if (!isOpen(latest.status)) {
    const closed = latest.status === 'cancelled' ? 'cancelled' : 'delivered';
    return <Notice message={t(`editor.changedElsewhere.${closed}`)}>{giveUp}</Notice>;
  }
  // An order that is as this edit asks was changed by its own save, whose reply was lost.
  const isOwnChange = holdsWork(draft) && isSavedAs(latest, draft);
  if (latest.version <= began.version || isOwnChange) return children;

  const parts = changedParts(contentsOf(began), contentsOf(latest));
  const names = (parts.length > 0 ? parts : (['other'] as const)).map((part) =>
    t(`editor.parts.${part}`),
  );
  return (
    <Notice
      tone="amber"
      message={t('editor.changedElsewhere.changed', { parts: names.join(', ') })}
    >
      <Button
        label={t('editor.changedElsewhere.combine')}
        onPress={() => change(mergedWith(draft, began, latest))}
      />
      {giveUp}
    </Notice>
  );
}
