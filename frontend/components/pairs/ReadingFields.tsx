import { orderedFigure, READING_FIELDS, type ReadingField } from '@optical-shop/domain/lens-check';
import type { NewReadings, readingsSchema } from '@optical-shop/domain/pairs';
import { showFigure } from '@optical-shop/domain/prescription-figures';
import { SIDES, type Refraction } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { FormNumber } from '../ui/form-fields';
import { partOf, readingName } from './pair-words';

interface Props {
  form: UseFormReturn<z.input<typeof readingsSchema>, unknown, NewReadings>;
  ordered: Refraction;
  failures: readonly ReadingField[];
}

/** A column for each eye, as a lensmeter reads one lens and then the other. */
export function ReadingFields({ form, ordered, failures }: Props): ReactElement {
  const { t } = useTranslation();
  const hasAdd = SIDES.some((side) => ordered[`${side}_add`]);
  const fields = READING_FIELDS.filter((name) => hasAdd || partOf(name) !== 'add');
  function field(name: ReadingField): ReactElement {
    const [part, wanted] = [partOf(name), orderedFigure(ordered, name)];
    const figure = wanted === null ? '—' : showFigure(part, wanted);
    return (
      // Of one height, so that the two eyes stay level whichever has an error.
      <Box key={name} className="min-h-[100px]">
        <FormNumber
          form={form}
          name={name}
          label={readingName(name)}
          decimal={part !== 'axis'}
          signed={part === 'sph' || part === 'cyl'}
          hint={t('course.check.ordered', { figure })}
          error={failures.includes(name) ? t('course.check.ordered', { figure }) : undefined}
        />
      </Box>
    );
  }
  return (
    <Box className="flex-row gap-3">
      {SIDES.map((side) => (
        <Box key={side} className="min-w-0 flex-1 gap-2">
          {fields.filter((name) => name.startsWith(side)).map(field)}
        </Box>
      ))}
    </Box>
  );
}
