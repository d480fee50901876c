import { say } from '@optical-shop/domain/messages';
import {
  newPrescriptionSchema,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import { readPasted } from '@optical-shop/domain/prescription-paste/read-pasted';
import type { Prescription } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useShop } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { usePrescriptions, useSavePrescription } from '../../hooks/prescriptions';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { usePrescriptionWarnings } from '../../hooks/usePrescriptionWarnings';
import { currentLanguage } from '../../services/language';
import { showErrorToast } from '../../services/toasts';
import { asBoxes, fillBoxes, fillFromPaste } from '../../utils/prescription-form';
import { DoctorPicker, type ChosenDoctor } from '../doctors/DoctorPicker';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Chip } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { FormDay, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Text } from '../ui/Text';
import { EntryGrid } from './EntryGrid';
import { FoldedFields } from './FoldedFields';
import { PasteBox } from './PasteBox';
import { SlipWarnings } from './SlipWarnings';

interface Props {
  customer: { id: string; name: string };
  /** The one to correct. */
  prescription?: Prescription;
  onSaved?: (prescription: Prescription) => void;
  onClose: () => void;
}

const MONTH_FIRST_COUNTRIES = ['US', 'PH', 'PR'];

function doctorOf(prescription: Prescription | undefined): ChosenDoctor | null {
  return prescription?.doctor_id
    ? { id: prescription.doctor_id, name: prescription.doctor_name ?? '' }
    : null;
}

export function PrescriptionFormDialog({
  customer,
  prescription,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const dayFirst = !MONTH_FIRST_COUNTRIES.includes(useShop().country);
  const { date = today(), expires_on = null, doctor_id = null, notes } = prescription ?? {};
  const opened = { ...asBoxes(prescription ?? {}), date, expires_on };
  const form = useCheckedForm(newPrescriptionSchema, { ...opened, doctor_id, notes: notes ?? '' });
  const others = usePrescriptions(customer.id).items.filter(({ id }) => id !== prescription?.id);
  const { slips, last } = usePrescriptionWarnings(form, others);
  const { fieldState: doctorState } = useController({ control: form.control, name: 'doctor_id' });
  const [doctor, setDoctor] = useState(doctorOf(prescription));
  const [doctorSearch, setDoctorSearch] = useState('');
  const [pasted, setPasted] = useState<string>();
  const save = useSavePrescription(customer.id, prescription?.id, {
    form,
    onAlreadySaved: onClose,
    onDone(saved) {
      onSaved?.(saved);
      onClose();
    },
  });

  function submit(entry: PrescriptionEntry): void {
    if (doctor || doctorSearch.trim() === '') return save.run(entry);
    const message = say(currentLanguage(), 'doctor_not_picked');
    form.setError('doctor_id', { message });
    // The field may have scrolled out of view.
    showErrorToast(message);
  }

  function chooseDoctor(chosen: ChosenDoctor | null): void {
    setDoctor(chosen);
    fillBoxes(form, { doctor_id: chosen?.id ?? null });
  }

  function paste(text: string): void {
    // The dates of the text that is replaced go with it.
    const before = readPasted(pasted ?? '', dayFirst).values;
    fillBoxes(form, { ...(before.date && { date }), ...(before.expires_on && { expires_on }) });
    setPasted(text);
    fillFromPaste(form, readPasted(text, dayFirst).values);
  }

  function copyRightEye(): void {
    const { r_sph, r_cyl, r_axis, r_add, r_pd } = form.getValues();
    const isHalf = typeof r_pd === 'number' && r_pd <= 40;
    fillBoxes(form, {
      l_sph: r_sph,
      l_cyl: r_cyl,
      l_axis: r_axis,
      l_add: r_add,
      ...(isHalf && { l_pd: r_pd }),
    });
  }

  function startFrom(earlier: Prescription): void {
    fillBoxes(form, asBoxes(earlier));
    if (!doctor) chooseDoctor(doctorOf(earlier));
  }

  return (
    <FormDialog
      wide
      title={t(prescription ? 'prescriptions.correctTitle' : 'prescriptions.addTitle')}
      saveLabel={
        slips.length > 0 ? t('prescriptions.saveWarned', { count: slips.length }) : undefined
      }
      form={form}
      onSubmit={submit}
      pending={save.pending}
      onClose={onClose}
    >
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="row" className="flex-1">
          {customer.name}
        </Text>
        {pasted === undefined && (
          <Chip
            icon="clipboard-outline"
            label={t('prescriptions.paste.open')}
            onPress={() => setPasted('')}
          />
        )}
      </View>
      {pasted !== undefined && (
        <PasteBox text={pasted} reading={readPasted(pasted, dayFirst)} onChange={paste} />
      )}
      <EntryGrid form={form} onPaste={paste}>
        <View className="flex-row flex-wrap gap-2">
          <Chip icon="arrow-down" label={t('prescriptions.sameAsRight')} onPress={copyRightEye} />
          {last && !prescription && (
            <Chip
              icon="time-outline"
              label={t('prescriptions.startFromLast')}
              onPress={() => startFrom(last)}
            />
          )}
        </View>
      </EntryGrid>
      {slips.length > 0 ? (
        <SlipWarnings slips={slips} last={last} />
      ) : (
        <Text variant="caption" tone="muted">
          {t('prescriptions.typingHint')}
        </Text>
      )}
      {/* The grid is ready for typing first. The rest has its room kept, so that nothing jumps. */}
      <View className="min-h-[272px] gap-4">
        <AfterFirstPaint>
          <Columns>
            <FormDay form={form} name="date" label={t('prescriptions.date')} max={today()} />
            <DoctorPicker
              label={t('prescriptions.doctor')}
              value={doctor}
              error={doctorState.error?.message}
              onChange={chooseDoctor}
              text={doctorSearch}
              onText={setDoctorSearch}
            />
          </Columns>
          <FormText form={form} name="notes" label={t('prescriptions.notes')} multiline />
          <FoldedFields form={form} />
        </AfterFirstPaint>
      </View>
    </FormDialog>
  );
}
