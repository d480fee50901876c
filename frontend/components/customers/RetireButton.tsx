import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Topic } from '../../hooks/topics';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../services/toasts';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';
import { SaveButton } from '../ui/SaveButton';

interface Props {
  person: { name: string; active: boolean };
  /** Orders or family members depend on the record, which can then only be deactivated. */
  needed: boolean;
  deleteMessage: string;
  refresh: readonly Topic[];
  setActive: (active: boolean) => Promise<unknown>;
  remove: () => Promise<void>;
  onDeleted: () => void;
}

/** Deletes, deactivates or reactivates a customer or a doctor, whichever applies. */
export function RetireButton({
  person,
  needed,
  refresh,
  onDeleted,
  ...props
}: Props): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const { name, active } = person;
  const activate = useWrite({ send: props.setActive, refresh, onDone: close });
  const remove = useWrite({
    send: props.remove,
    refresh,
    onDone() {
      onDeleted();
      showToast(t('customers.retire.deleted', { name }));
    },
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
          message={needed ? t('customers.retire.deactivateMessage') : props.deleteMessage}
          confirmLabel={label}
          busy={activate.pending || remove.pending}
          onConfirm={() => (needed ? activate.run(false) : remove.run())}
          onClose={close}
        />
      )}
    </>
  );
}
