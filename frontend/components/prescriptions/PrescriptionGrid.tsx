import { prescriptionCells } from '@optical-shop/domain/documents/prescription';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

/** A prescription to read, laid out as on paper. */
export function PrescriptionGrid({ values }: { values: Refraction }): ReactElement {
  const { t, language } = useTranslation();
  const { headings, rows, remarks } = prescriptionCells(language, values);
  const prisms = rows.flatMap(({ eye, prism }) =>
    prism ? t('prescriptions.remarks.prism', { eye, prism }) : [],
  );
  const notes = [...remarks, ...prisms].join(' · ');
  return (
    <Box className="gap-1.5">
      <Box className="overflow-hidden rounded-lg border border-gray-200 bg-white">
        <Box aria-hidden className="flex-row bg-gray-100 py-1.5 pl-12 pr-2">
          {headings.map((heading) => (
            <Text
              key={heading}
              variant="caption"
              weight="semibold"
              tone="muted"
              className="flex-1 text-right"
            >
              {heading}
            </Text>
          ))}
        </Box>
        {rows.map(({ side, eye, cells }) => (
          <Box
            key={side}
            accessible
            role="group"
            aria-label={`${eye}: ${cells.map((cell, at) => `${headings[at]} ${cell ?? '—'}`).join(', ')}`}
            className="flex-row items-center border-t border-gray-200 p-2"
          >
            <Text variant="small" weight="semibold" tone="muted" className="w-10">
              {t(`prescriptions.shortEyes.${side}`)}
            </Text>
            {cells.map((cell, at) => (
              <Text
                key={headings[at]}
                variant="small"
                weight="semibold"
                figure
                className="flex-1 text-right"
              >
                {cell ?? '—'}
              </Text>
            ))}
          </Box>
        ))}
      </Box>
      {notes !== '' && (
        <Text variant="small" weight="semibold" className="pr-2 text-right">
          {notes}
        </Text>
      )}
    </Box>
  );
}
