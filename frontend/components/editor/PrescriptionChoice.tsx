import type { Order } from '@optical-shop/domain/orders';
import { isExpired, type Prescription } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { activeDoctor } from '../../hooks/editor/start-draft';
import { usePrescriptions } from '../../hooks/prescriptions';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showFailure } from '../../services/toasts';
import type { ChangeDraft, Named } from '../../utils/draft/draft';
import { DoctorPicker } from '../doctors/DoctorPicker';
import { PrescriptionFormDialog } from '../prescriptions/PrescriptionFormDialog';
import { PrescriptionGrid } from '../prescriptions/PrescriptionGrid';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { SelectField } from '../ui/SelectField';

interface Props {
  customer: Named;
  prescriptionId: string | null;
  doctor: Named | null;
  doctorSearch: string;
  doctorFault: string | undefined;
  editing: Order | null;
  change: ChangeDraft;
}

export function PrescriptionChoice(props: Props): ReactElement {
  const { customer, prescriptionId, doctor, editing, change } = props;
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const prescriptions = usePrescriptions(customer.id).items;
  const [adding, setAdding] = useState(false);
  const [newest] = prescriptions;
  const chosen = prescriptions.find(({ id }) => id === prescriptionId);
  // A saved order keeps its own copy, which a later correction has not changed.
  const values = editing?.prescription_id === prescriptionId ? editing.prescription : chosen;

  function choose(prescription: Prescription | undefined): void {
    const id = prescription?.id ?? null;
    // The doctor who came with the last choice goes with it. One picked by hand stays.
    const cameWithIt = doctor !== null && doctor.id === chosen?.doctor_id;
    const leaves = cameWithIt && doctor.id !== prescription?.doctor_id;
    change({ prescription_id: id, ...(leaves && { doctor: null }) });
    activeDoctor(prescription?.doctor_id ?? null).then(
      (prescriber) =>
        prescriber && change((now) => (now.prescription_id === id ? { doctor: prescriber } : {})),
      showFailure,
    );
  }

  const options = prescriptions.map(({ id, date }, index) => {
    const isNewest = index === 0 && prescriptions.length > 1;
    return {
      value: id,
      label: isNewest ? t('editor.prescription.newest', { day: day(date) }) : day(date),
    };
  });
  return (
    <>
      <View className="flex-row flex-wrap items-start gap-3">
        <View className="w-64 grow flex-row items-end gap-2">
          <SelectField
            label={t('editor.prescription.label')}
            options={[...options, { value: '', label: t('editor.prescription.none') }]}
            value={prescriptionId}
            onChange={(id) => choose(prescriptions.find((one) => one.id === id))}
            className="flex-1"
          />
          <IconButton
            icon="add"
            tone="blue"
            label={t('editor.prescription.add')}
            onPress={() => setAdding(true)}
            className="h-12 w-12 border border-gray-300 bg-white"
          />
        </View>
        <View className="w-64 grow">
          <DoctorPicker
            label={t('editor.doctor')}
            value={doctor}
            onChange={(picked) => change({ doctor: picked })}
            text={props.doctorSearch}
            onText={(text) => change({ doctor_search: text.trimStart() })}
            error={props.doctorFault}
          />
        </View>
      </View>
      {values && <PrescriptionGrid values={values} />}
      {values?.expires_on && isExpired(values, today()) ? (
        <Notice
          tone="amber"
          message={t('editor.prescription.expired', { day: day(values.expires_on) })}
        />
      ) : null}
      {chosen && newest && newest.date > chosen.date && (
        <Notice tone="blue" message={t('editor.prescription.older', { day: day(newest.date) })}>
          <Button
            kind="outline"
            label={t('editor.prescription.useNewest')}
            onPress={() => choose(newest)}
            className="self-start"
          />
        </Notice>
      )}
      {adding && (
        <PrescriptionFormDialog
          customer={customer}
          onSaved={choose}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
