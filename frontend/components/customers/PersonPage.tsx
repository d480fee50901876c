import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import type { Topic } from '../../hooks/topics';
import { useWrite } from '../../hooks/useWrite';
import { showToast } from '../../services/toasts';
import { Page } from '../shared/Page';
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

function RetireButton({ person, needed, refresh, onDeleted, ...props }: Props): ReactElement {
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
