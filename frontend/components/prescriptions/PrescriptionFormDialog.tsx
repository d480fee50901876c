import { UNDATED } from '@optical-shop/domain/days';
import { say } from '@optical-shop/domain/messages';
import {
  newPrescriptionSchema,
  type PrescriptionEntry,
} from '@optical-shop/domain/prescription-entry';
import { type Prescription, type PrescriptionKind } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import { usePrescriptions, useSavePrescription } from '../../hooks/prescriptions';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { usePastedPrescription } from '../../hooks/usePastedPrescription';
import { useShopFormat } from '../../hooks/useShopFormat';
import { usePrescriptionWarnings } from '../../hooks/usePrescriptionWarnings';
import { currentLanguage } from '../../services/language';
import { showErrorToast } from '../../services/toasts';
import { asBoxes, fillBoxes } from '../../utils/prescription-form';
import { DoctorPicker, type ChosenDoctor } from '../doctors/DoctorPicker';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { FormDay, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { BrandFields } from './BrandFields';
import { CaptionedGrid } from './CaptionedGrid';
import { EntryGrid } from './EntryGrid';
import { FoldedFields } from './FoldedFields';
import { KindChoice } from './KindChoice';
import { PasteBox } from './PasteBox';
import { PrescriptionGrid } from './PrescriptionGrid';
import { SlipWarnings } from './SlipWarnings';

interface Props {
  customer: { id: string; name: string };
  /** The one to correct. */
  prescription?: Prescription;
  /** Offers both kinds. Otherwise a new one is of `newKind`, or for glasses. */
  offersKinds?: boolean;
  newKind?: PrescriptionKind;
  onSaved?: (prescription: Prescription) => void;
  onClose: () => void;
}

function doctorOf(prescription: Prescription | undefined): ChosenDoctor | null {
  return prescription?.doctor_id
    ? { id: prescription.doctor_id, name: prescription.doctor_name ?? '' }
    : null;
}

export function PrescriptionFormDialog({
  customer,
  prescription,
  offersKinds,
  newKind,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today, day } = useShopFormat();
  // The list behind the dialog goes on refreshing, but the form holds what was there at first.
  const [seen] = useState(prescription);
  const { date = today(), expires_on = null, doctor_id = null, notes } = prescription ?? {};
  const opened = {
    ...asBoxes(prescription ?? (newKind ? { kind: newKind } : {})),
    date,
    expires_on,
  };
  const form = useCheckedForm(newPrescriptionSchema, { ...opened, doctor_id, notes: notes ?? '' });
  const kind = useWatch({ control: form.control, name: 'kind' }) ?? 'glasses';
  const isForGlasses = kind === 'glasses';
  const others = usePrescriptions(customer.id, kind).items.filter(
    ({ id }) => id !== prescription?.id,
  );
  const { slips, last, revealsMore } = usePrescriptionWarnings(form, others, seen);
  const { fieldState: doctorState } = useController({ control: form.control, name: 'doctor_id' });
  const [doctor, setDoctor] = useState(doctorOf(prescription));
  const [doctorSearch, setDoctorSearch] = useState('');
  const { pasted, paste } = usePastedPrescription(form);
  const [conflict, setConflict] = useState<string>();
  const save = useSavePrescription(customer.id, seen, {
    onRefused({ code, message }) {
      if (code === 'prescription_edited') setConflict(message);
      return code === 'prescription_edited';
    },
    form,
    onAlreadySaved: onClose,
    onDone(saved) {
      onSaved?.(saved);
      onClose();
    },
  });

  function submit(entry: PrescriptionEntry): void {
    if (revealsMore(entry)) return;
    if (doctor || doctorSearch.trim() === '')
      return save.run({ entry, known: conflict ? prescription : seen });
    const message = say(currentLanguage(), 'doctor_not_picked');
    form.setError('doctor_id', { message });
    // The field may have scrolled out of view.
    showErrorToast(message);
  }

  function chooseDoctor(chosen: ChosenDoctor | null): void {
    setDoctor(chosen);
    fillBoxes(form, { doctor_id: chosen?.id ?? null });
  }

  function copyRightEye(): void {
    const { r_sph, r_cyl, r_axis, r_add, r_pd, r_bc, r_dia, r_brand } = form.getValues();
    const isHalf = typeof r_pd === 'number' && r_pd <= 40;
    fillBoxes(form, {
      l_sph: r_sph,
      l_cyl: r_cyl,
      l_axis: r_axis,
      l_add: r_add,
      ...{ l_bc: r_bc, l_dia: r_dia, l_brand: r_brand },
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
      notice={
        <>
          {conflict && prescription && (
            <Notice tone="amber" message={conflict}>
              <PrescriptionGrid values={prescription} />
            </Notice>
          )}
          {slips.length > 0 && <SlipWarnings slips={slips} />}
        </>
      }
      form={form}
      onSubmit={submit}
      pending={save.pending}
      onClose={onClose}
    >
      <Box className="flex-row items-center justify-between gap-3">
        <Text variant="row" className="flex-1">
          {customer.name}
        </Text>
        {pasted === undefined && (
          <Chip
            icon="clipboard-outline"
            label={t('prescriptions.paste.open')}
            onPress={() => paste('')}
          />
        )}
      </Box>
      {offersKinds && (
        <KindChoice form={form} kind={kind} onChanged={() => pasted && paste(pasted.text)} />
      )}
      {pasted && <PasteBox {...pasted} onChange={paste} />}
      <EntryGrid key={kind} form={form} kind={kind} onPaste={paste}>
        <Box className="flex-row flex-wrap gap-2">
          <Chip icon="arrow-down" label={t('prescriptions.sameAsRight')} onPress={copyRightEye} />
          {last && !prescription && (
            <Chip
              icon="time-outline"
              label={t('prescriptions.startFromLast')}
              onPress={() => startFrom(last)}
            />
          )}
        </Box>
      </EntryGrid>
      {slips.length > 0 && last ? (
        <CaptionedGrid
          caption={t('prescriptions.lastOne', { day: day(last.date) })}
          values={last}
        />
      ) : (
        <Text variant="caption" tone="muted">
          {t('prescriptions.typingHint')} {isForGlasses && t('prescriptions.pdHint')}
        </Text>
      )}
      {/* The grid is ready for typing first. The rest has its room kept, so that nothing jumps. */}
      <Box className="min-h-[272px] gap-4">
        <AfterFirstPaint>
          {!isForGlasses && <BrandFields form={form} />}
          <Columns>
            <FormDay
              form={form}
              name="date"
              label={t('prescriptions.date')}
              max={today()}
              blankAs={seen?.date === UNDATED ? UNDATED : null}
            />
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
          {isForGlasses ? (
            <FoldedFields form={form} />
          ) : (
            <FormDay form={form} name="expires_on" label={t('prescriptions.expiry')} clearable />
          )}
        </AfterFirstPaint>
      </Box>
    </FormDialog>
  );
}
