import { isExpired } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import { usePrescriptionChoice } from '../../hooks/editor/usePrescriptionChoice';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { EditedOrder, Named } from '../../utils/draft/schema';
import { DoctorPicker } from '../doctors/DoctorPicker';
import { PrescriptionFormDialog } from '../prescriptions/PrescriptionFormDialog';
import { PrescriptionGrid } from '../prescriptions/PrescriptionGrid';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { SelectField } from '../ui/SelectField';

export interface PrescriptionChoiceProps {
  customer: Named;
  prescriptionId: string | null;
  awaitsPrescription: boolean;
  prescriptionFault: string | undefined;
  doctor: Named | null;
  doctorSearch: string;
  doctorFault: string | undefined;
  editing: EditedOrder | null;
  change: ChangeDraft;
}

export function PrescriptionChoice(props: PrescriptionChoiceProps): ReactElement {
  const { customer, prescriptionId, awaitsPrescription, doctor, editing, change } = props;
  const { t } = useTranslation();
  const { day, today } = useShopFormat();
  const { prescriptions, chosen, values, choose } = usePrescriptionChoice({
    customerId: customer.id,
    ...{ prescriptionId, awaitsPrescription, editing, change },
  });
  const [adding, setAdding] = useState(false);
  const [newest] = prescriptions;
  const isLeftOut = prescriptionId === null && !awaitsPrescription && !editing;
  const isBetter = newest && (chosen ? newest.date > chosen.date : isLeftOut);

  const options = prescriptions.map(({ id, date }, index) => {
    const isNewest = index === 0 && prescriptions.length > 1;
    return {
      value: id,
      label: isNewest ? t('editor.prescription.newest', { day: day(date) }) : day(date),
    };
  });
  // Without an entry of its own it would read as None, and None could not be chosen.
  if (prescriptionId && !chosen) options.push({ value: prescriptionId, label: '…' });
  return (
    <>
      <View className="flex-row flex-wrap items-start gap-3">
        <View className="w-52 grow flex-row items-end gap-2">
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
        <View className="w-52 grow">
          <DoctorPicker
            label={t('editor.doctor')}
            value={doctor}
            onChange={(picked) => change({ doctor: picked, doctor_by_hand: picked !== null })}
            text={props.doctorSearch}
            onText={(text) => change({ doctor_search: text.trimStart() })}
            error={props.doctorFault}
          />
        </View>
      </View>
      {props.prescriptionFault ? <Notice message={props.prescriptionFault} /> : null}
      {values && <PrescriptionGrid values={values} />}
      {values?.expires_on && isExpired(values, today()) ? (
        <Notice
          tone="amber"
          message={t('editor.prescription.expired', { day: day(values.expires_on) })}
        />
      ) : null}
      {isBetter && (
        <Notice
          tone="blue"
          message={t(`editor.prescription.${chosen ? 'older' : 'leftOut'}`, {
            day: day(newest.date),
          })}
        >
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
