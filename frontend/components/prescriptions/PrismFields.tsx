import { PRISM_BASES, SIDES } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from '../../context/wording';
import type { PrescriptionForm } from '../../utils/prescription-form';
import { Box } from '../ui/Box';
import { Columns } from '../ui/Columns';
import { FormSelect } from '../ui/form-fields';
import { FigureBox } from './FigureBox';
import { FigureErrors } from './FigureErrors';

/** An eye's second prism is offered once it has a first. */
export function PrismFields({ form }: { form: PrescriptionForm }): ReactElement {
  const { t } = useTranslation();
  const typed = useWatch({ control: form.control });
  const bases = [
    { value: '', label: '—' },
    ...PRISM_BASES.map((value) => ({ value, label: t(`prescriptions.bases.${value}`) })),
  ];
  return (
    <Columns>
      {SIDES.map((side) => {
        const hasSecond = ([`${side}_prism`, `${side}_prism2`, `${side}_base2`] as const).some(
          (name) => (typed[name] ?? '') !== '',
        );
        const prisms = hasSecond ? (['', '2'] as const) : ([''] as const);
        return (
          <Box key={side} className="gap-2">
            {prisms.map((nth) => (
              <Box key={nth} className="flex-row items-start gap-2">
                <FigureBox
                  form={form}
                  name={`${side}_prism${nth}`}
                  label={t(`prescriptions.prism${nth}.${side}`)}
                  className="flex-1"
                />
                <FormSelect
                  form={form}
                  name={`${side}_base${nth}`}
                  label={t(`prescriptions.base${nth}.${side}`)}
                  options={bases}
                  className="flex-1"
                />
              </Box>
            ))}
            <FigureErrors
              form={form}
              boxes={prisms.map((nth) => [
                `${side}_prism${nth}`,
                t(`prescriptions.prism${nth}.${side}`),
              ])}
            />
          </Box>
        );
      })}
    </Columns>
  );
}
