import { doctorChangeSchema, newDoctorSchema, type Doctor } from '@optical-shop/domain/doctors';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useSaveDoctor } from '../../hooks/doctors';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useDoctorNamesakes } from '../../hooks/duplicates';
import { useShopFormat } from '../../hooks/useShopFormat';
import { NamesakeHint } from '../customers/NamesakeHint';
import { nameField, phoneField } from '../customers/person-fields';
import { Columns } from '../ui/Columns';
import { FormDay, FormNumber, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { SwitchField } from '../ui/SwitchField';

interface Props {
  doctor?: Doctor;
  initialText?: string;
  onSaved?: (doctor: Doctor) => void;
  onClose: () => void;
}

const doctorForm = newDoctorSchema.extend({
  commission_from: doctorChangeSchema.shape.commission_from,
});

export function DoctorFormDialog({
  doctor,
  initialText = '',
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const [opened] = useState(doctor);
  const form = useCheckedForm(doctorForm, {
    name: opened?.name ?? initialText,
    clinic: opened?.clinic ?? '',
    phone: opened?.phone ?? '',
    registration_no: opened?.registration_no ?? '',
    commission_pct: opened?.commission_pct ?? null,
    commission_from: null,
  });
  const [name, percent] = useWatch({ control: form.control, name: ['name', 'commission_pct'] });
  const namesakes = useDoctorNamesakes(opened ? '' : name);
  const [backdating, setBackdating] = useState(false);
  const mayBackdate =
    useIsOwner() && opened?.has_orders && (percent ?? 0) !== opened.commission_pct;

  function finish(saved: Doctor): void {
    onSaved?.(saved);
    onClose();
  }
  const save = useSaveDoctor(opened, { form, onAlreadySaved: onClose, onDone: finish });

  function backdate(wanted: boolean): void {
    setBackdating(wanted);
    form.setValue('commission_from', wanted ? `${today().slice(0, 8)}01` : null);
  }

  return (
    <FormDialog
      title={t(opened ? 'doctors.edit' : 'doctors.add')}
      tone="violet"
      form={form}
      onSubmit={({ commission_from, ...fields }) =>
        save.run({ ...fields, ...(mayBackdate && backdating && { commission_from }) })
      }
      pending={save.pending}
      onClose={onClose}
    >
      <FormText form={form} name="name" label={t('doctors.name')} autoFocus {...nameField} />
      <FormText form={form} name="clinic" label={t('doctors.clinic')} autoCapitalize="words" />
      <NamesakeHint
        message={t('doctors.namesakes')}
        people={namesakes}
        particulars={({ clinic, phone }) => [clinic, phone]}
        onChoose={finish}
      />
      <Columns>
        <FormText form={form} name="phone" label={t('doctors.phone')} {...phoneField} />
        <FormText
          form={form}
          name="registration_no"
          label={t('doctors.registration')}
          autoCapitalize="characters"
        />
      </Columns>
      <FormNumber
        form={form}
        name="commission_pct"
        label={t('doctors.commissionPct')}
        hint={t('doctors.commissionHint')}
        placeholder="0"
        percent
      />
      {mayBackdate && (
        <SwitchField
          label={t('doctors.backdate')}
          hint={t('doctors.backdateHint')}
          value={backdating}
          onChange={backdate}
        />
      )}
      {mayBackdate && backdating && (
        <FormDay
          form={form}
          name="commission_from"
          label={t('doctors.backdateFrom')}
          max={today()}
        />
      )}
    </FormDialog>
  );
}
