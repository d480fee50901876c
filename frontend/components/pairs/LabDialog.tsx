import { labStepSchema, pairLabSchema, type LabStep } from '@optical-shop/domain/pairs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useLabStep, type OnePair } from '../../hooks/course';
import { useCheckedForm } from '../../hooks/useCheckedForm';
import { useShopFormat } from '../../hooks/useShopFormat';
import { FormDay, FormText } from '../ui/form-fields';
import { FormDialog } from '../ui/FormDialog';
import { LAB_FIELDS, pairName } from './pair-words';

/** Every lab step, to be filled in or put right. */
export function LabDialog({ onClose, ...of }: OnePair & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { today } = useShopFormat();
  const [opened] = useState(() => pairLabSchema.parse(of.pair));
  const form = useCheckedForm(labStepSchema, opened);
  const save = useLabStep(of, { form, onDone: onClose });
  /** Only what was edited, so that a dialog left open undoes nobody's step. */
  const edited = (values: LabStep): LabStep =>
    Object.fromEntries(
      LAB_FIELDS.flatMap((name) => (values[name] === opened[name] ? [] : [[name, values[name]]])),
    );
  return (
    <FormDialog
      title={t('course.about', {
        action: t('course.lab.details'),
        pair: pairName(t, of.order, of.pair),
      })}
      form={form}
      onSubmit={(values) => save.run(edited(values))}
      pending={save.pending}
      onClose={onClose}
    >
      <FormText form={form} name="lab" label={t('course.lab.lab')} autoFocus={!opened.lab} />
      <FormText form={form} name="lab_reference" label={t('course.lab.lab_reference')} />
      <FormDay form={form} name="sent_on" label={t('course.lab.sent_on')} max={today()} clearable />
      <FormDay form={form} name="expected_on" label={t('course.lab.expected_on')} clearable />
      <FormDay
        form={form}
        name="received_on"
        label={t('course.lab.received_on')}
        max={today()}
        clearable
      />
    </FormDialog>
  );
}
