import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useListParams } from '../../hooks/useScreenParams';
import { useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
import { DoctorDetail } from '../doctors/DoctorDetail';
import { DoctorFormDialog } from '../doctors/DoctorFormDialog';
import { DoctorList } from '../doctors/DoctorList';
import { RecallList } from '../recalls/RecallList';
import { BandAction } from '../shared/BandAction';
import { Screen } from '../shared/Screen';
import { EmptyState } from '../ui/EmptyState';
import { ListAndDetail } from '../ui/ListAndDetail';
import { Segments } from '../ui/Segments';
import { CustomerDetail } from './CustomerDetail';
import { CustomerFormDialog } from './CustomerFormDialog';
import { CustomerList } from './CustomerList';

const VIEWS = {
  customers: {
    title: 'common.tabs.customers',
    tone: 'blue',
    icon: 'people-outline',
    List: CustomerList,
    Detail: CustomerDetail,
    FormDialog: CustomerFormDialog,
  },
  recalls: {
    title: 'recalls.title',
    tone: 'blue',
    icon: 'notifications-outline',
    List: RecallList,
    Detail: CustomerDetail,
    FormDialog: CustomerFormDialog,
  },
  doctors: {
    title: 'doctors.title',
    tone: 'violet',
    icon: 'medkit-outline',
    List: DoctorList,
    Detail: DoctorDetail,
    FormDialog: DoctorFormDialog,
  },
} as const;

const UNFILTERED = { id: undefined, q: undefined, inactive: undefined, kind: undefined };
const VIEW_NAMES = ['customers', 'recalls', 'doctors'] as const;

export function CustomersTab(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const isOwner = useIsOwner();
  const [{ id, ...params }, setParams, back] = useListParams('customers');
  const [adding, setAdding] = useState<{ text?: string }>();
  const view = VIEW_NAMES.find((name) => name === params.view) ?? 'customers';
  const { title, tone, icon, List, Detail, FormDialog } = VIEWS[view];
  const covered = !useWide() && id !== undefined;
  const close = (): void => setParams({ id: undefined });

  const actions = (
    <>
      {isOwner && view === 'customers' && (
        <BandAction
          icon="cloud-upload-outline"
          label={t('customers.import')}
          onPress={() => navigate(addresses.import({ kind: 'customers' }))}
        />
      )}
      {view !== 'recalls' && (
        <BandAction icon="add" label={t(`${view}.add`)} onPress={() => setAdding({})} />
      )}
    </>
  );
  const list = (
    <>
      <Segments
        tone={tone}
        value={view}
        options={VIEW_NAMES.map((value) => ({
          value,
          label: t(VIEWS[value].title),
        }))}
        onChange={(next) =>
          next !== view &&
          setParams({ ...UNFILTERED, view: next === 'customers' ? undefined : next })
        }
      />
      <List onAdd={(text) => setAdding({ text })} />
    </>
  );
  return (
    <Screen title={t(title)} tone={tone} onBack={back} actions={!covered && actions}>
      <ListAndDetail
        list={list}
        detail={id ? <Detail key={id} id={id} onDeleted={close} /> : null}
        onBack={back}
        placeholder={
          <EmptyState
            icon={icon}
            title={t(`${view}.choose.title`)}
            hint={t(`${view}.choose.hint`)}
          />
        }
      />
      {adding && (
        <FormDialog
          initialText={adding.text}
          onSaved={(saved: { id: string }) => setParams({ id: saved.id })}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Screen>
  );
}
