import { prescriptionCells } from '@optical-shop/domain/documents/prescription';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Text } from '../ui/Text';

/** A line for each eye, without its blanks, where a second grid would take too much room. */
export function PrescriptionLines({ values }: { values: Refraction }): ReactElement {
  const { t, language } = useTranslation();
  const { headings, rows } = prescriptionCells(language, values);
  const lines = rows.map(({ side, cells, brand }) => {
    const figures = cells.map((cell, at) => cell && `${headings[at]}\u00a0${cell}`);
    const told = [...figures, brand].filter(Boolean).join(' · ');
    return `${t(`prescriptions.shortEyes.${side}`)}: ${told || '—'}`;
  });
  return (
    <Text variant="small" weight="semibold">
      {lines.join('\n')}
    </Text>
  );
}
