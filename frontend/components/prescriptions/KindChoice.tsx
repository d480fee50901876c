import {
  FOREIGN_FIELDS,
  PRESCRIPTION_KINDS,
  type PrescriptionKind,
} from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import {
  fillBoxes,
  type PrescriptionForm,
  type TypedPrescription,
} from '../../utils/prescription-form';
import { Segments } from '../ui/Segments';

interface Props {
  form: PrescriptionForm;
  kind: PrescriptionKind;
  onChanged: () => void;
}

/** What only the other kind has is put aside, and comes back with that kind. */
export function KindChoice({ form, kind, onChanged }: Props): ReactElement {
  const { t } = useTranslation();
  const [aside, setAside] = useState<Partial<TypedPrescription>>({});

  function choose(next: PrescriptionKind): void {
    if (next === kind) return;
    const names = FOREIGN_FIELDS[next];
    setAside(Object.fromEntries(names.map((name) => [name, form.getValues(name)])));
    fillBoxes(form, { ...aside, ...Object.fromEntries(names.map((name) => [name, null])) });
    form.setValue('kind', next);
    onChanged();
  }
  const options = PRESCRIPTION_KINDS.map((value) => ({
    value,
    label: t(`prescriptions.kinds.${value}`),
  }));
  return <Segments options={options} value={kind} onChange={choose} />;
}
