import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { useRemove, useSetActive } from '../../hooks/useRetire';
import { showToast } from '../../services/toasts';
import { Page } from '../shared/Page';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';

interface Props {
  kind: 'customer' | 'doctor';
  person: { id: string; name: string; active: boolean };
  /** Orders or family members depend on the record, which can then only be deactivated. */
  needed: boolean;
  deleteMessage: string;
  onDeleted: () => void;
}

/** A customer's or a doctor's page. Reactivate heads it; Delete or Deactivate is at its foot. */
export function PersonPage({ children, ...props }: Props & { children: ReactNode }): ReactElement {
  const retire = <RetireButton {...props} />;
  return (
    <Page>
      {!props.person.active && retire}
      {children}
      {props.person.active && retire}
    </Page>
  );
}

function RetireButton({ kind, person, needed, deleteMessage, onDeleted }: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const { id, name, active } = person;
  const activate = useSetActive(kind, id, close);
  const remove = useRemove(kind, id, () => {
    onDeleted();
    showToast(t('customers.retire.deleted', { name }));
  });

  if (!active) {
    return (
      <Notice tone="gray" message={t('customers.retire.inactiveNotice')}>
        <SaveButton
          kind="outline"
          label={t('customers.retire.reactivate')}
          busy={activate.pending}
          className="self-start"
          onPress={() => activate.run(true)}
        />
      </Notice>
    );
  }
  const label = t(needed ? 'customers.retire.deactivate' : 'common.delete');
  return (
    <>
      <Button
        kind="plain"
        tone="red"
        icon={needed ? 'archive-outline' : 'trash-outline'}
        label={label}
        className="self-start"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          title={t(needed ? 'customers.retire.deactivateTitle' : 'customers.retire.deleteTitle', {
            name,
          })}
          message={needed ? t('customers.retire.deactivateMessage') : deleteMessage}
          confirmLabel={label}
          busy={activate.pending || remove.pending}
          onConfirm={() => (needed ? activate.run(false) : remove.run())}
          onClose={close}
        />
      )}
    </>
  );
}
