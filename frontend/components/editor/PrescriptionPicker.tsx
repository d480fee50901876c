import { isExpired } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from '../../context/wording';
import { usePrescriptionChoice } from '../../hooks/editor/usePrescriptionChoice';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { PrescriptionSlot } from '../../utils/draft/prescriptions';
import type { EditedOrder, Named } from '../../utils/draft/schema';
import { PrescriptionFormDialog } from '../prescriptions/PrescriptionFormDialog';
import { PrescriptionGrid } from '../prescriptions/PrescriptionGrid';
import { PrescriptionLines } from '../prescriptions/PrescriptionLines';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { SelectField } from '../ui/SelectField';

export interface PrescriptionPickerProps {
  customer: Named;
  slot: PrescriptionSlot & { fault: string | undefined };
  editing: EditedOrder | null;
  change: ChangeDraft;
  beside?: ReactNode;
}

const WORDS = {
  glasses: { label: 'editor.prescription.label', add: 'editor.prescription.add' },
  contact_lenses: { label: 'pairing.contactPrescription', add: 'pairing.addContactPrescription' },
} as const;

/** One kind of prescription. That for contact lenses shows only for someone who has one. */
export function PrescriptionPicker(props: PrescriptionPickerProps): ReactElement | null {
  const { customer, slot, editing, change } = props;
  const { kind, id, awaits, needed, fault } = slot;
  const { t } = useTranslation();
  const { day, dated, today } = useShopFormat();
  const choice = usePrescriptionChoice({ ...slot, customerId: customer.id, editing }, change);
  const { prescriptions, chosen, choose } = choice;
  const [adding, setAdding] = useState(false);
  const [newest] = prescriptions;
  if (kind === 'contact_lenses' && !id && !newest) return null;

  // Drawn before it is filled in, or picking a lens would move the goods from under the finger.
  const values = awaits ? newest : choice.values;
  const isLeftOut = id === null && needed && !awaits && !editing;
  const isBetter = newest && (chosen ? newest.date > chosen.date : isLeftOut);
  const options = prescriptions.map(({ id: value, date }) => ({ value, label: day(date) }));
  // Without an entry of its own it would read as None, and None could not be chosen.
  if (id && !chosen) options.push({ value: id, label: '…' });
  const Figures = kind === 'glasses' ? PrescriptionGrid : PrescriptionLines;
  const none = t(awaits && newest ? 'pairing.fillsIn' : 'editor.prescription.none');
  return (
    <>
      <Box className="flex-row flex-wrap items-start gap-3">
        <Box className="w-52 grow flex-row items-end gap-2">
          <SelectField
            label={t(WORDS[kind].label)}
            options={[...options, { value: '', label: none }]}
            value={id}
            onChange={(picked) => choose(prescriptions.find((one) => one.id === picked))}
            className="flex-1"
          />
          <IconButton
            icon="add"
            tone="blue"
            label={t(WORDS[kind].add)}
            onPress={() => setAdding(true)}
            className="h-12 w-12 border border-gray-300 bg-white"
          />
        </Box>
        {props.beside}
      </Box>
      {fault ? <Notice message={fault} /> : null}
      {values && <Figures values={values} />}
      {values?.expires_on && isExpired(values, today()) ? (
        <Notice
          tone="amber"
          message={t('editor.prescription.expired', { day: day(values.expires_on) })}
        />
      ) : null}
      {isBetter && (
        <Notice
          tone="blue"
          message={t(`editor.prescription.${chosen ? 'older' : 'leftOut'}`, dated(newest.date))}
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
          newKind={kind}
          offersKinds={kind === 'glasses'}
          onSaved={(saved) => saved.kind === kind && choose(saved)}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
