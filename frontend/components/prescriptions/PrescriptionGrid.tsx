import {
  prescriptionCells,
  type PrescriptionCells,
} from '@optical-shop/domain/documents/prescription';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { textVariants } from '../../constants/theme';
import { useTranslation } from '../../context/wording';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';

/** What the eye's name and a figure such as −10.25 need, at the usual size of text. */
const WIDTH = { name: 48, figure: 50 };

/** A prescription to read, laid out as on paper. Where that is too wide, each eye is a column. */
export function PrescriptionGrid({ values }: { values: Refraction }): ReactElement {
  const { t, language } = useTranslation();
  const { headings, rows, remarks } = prescriptionCells(language, values);
  const [upright, setUpright] = useState(false);
  const extras = rows.flatMap(({ eye, prism, brand }) => [
    ...(prism ? [t('prescriptions.remarks.prism', { eye, prism })] : []),
    ...(brand ? [`${eye}: ${brand}`] : []),
  ]);
  const notes = [...remarks, ...extras].join(' · ');
  const eyeNames = rows.map(({ side }) => t(`prescriptions.shortEyes.${side}`));

  // The headings' height tells how large the text is, also in a browser, which has no font scale.
  function fit({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const scale = layout.height / textVariants.caption.lineHeight;
    const needed = (WIDTH.name + headings.length * WIDTH.figure) * scale;
    if (layout.width > 0) setUpright(layout.width < needed);
  }

  return (
    <Box className="gap-1.5">
      <Box className="overflow-hidden rounded-lg border border-gray-200 bg-white">
        <Box aria-hidden className="bg-gray-100 py-1.5">
          <View className="flex-row px-2" onLayout={fit}>
            <Box className={upright ? 'flex-1' : 'w-[14%]'} />
            {(upright ? eyeNames : headings).map((heading) => (
              <Text
                key={heading}
                variant="caption"
                weight="semibold"
                tone="muted"
                numberOfLines={1}
                className="flex-1 text-right"
              >
                {heading}
              </Text>
            ))}
          </View>
        </Box>
        {upright ? (
          <Box className="flex-row border-t border-gray-200 p-2">
            <Box aria-hidden className="flex-1 gap-1">
              {headings.map((heading) => (
                <Text
                  key={heading}
                  variant="small"
                  weight="semibold"
                  tone="muted"
                  numberOfLines={1}
                >
                  {heading}
                </Text>
              ))}
            </Box>
            {rows.map((row) => (
              <EyeFigures key={row.side} {...{ row, headings }} />
            ))}
          </Box>
        ) : (
          rows.map((row, at) => (
            <EyeFigures key={row.side} {...{ row, headings }} name={eyeNames[at]} />
          ))
        )}
      </Box>
      {notes !== '' && (
        <Text variant="small" weight="semibold" className="pr-2 text-right">
          {notes}
        </Text>
      )}
    </Box>
  );
}

interface EyeProps {
  row: PrescriptionCells['rows'][number];
  headings: string[];
  /** With a name before them the figures are a row, and without one a column. */
  name?: string;
}

function EyeFigures({ row: { eye, cells }, headings, name }: EyeProps): ReactElement {
  return (
    <Box
      accessible
      role="group"
      aria-label={`${eye}: ${cells.map((cell, at) => `${headings[at]} ${cell ?? '—'}`).join(', ')}`}
      className={name ? 'flex-row items-center border-t border-gray-200 p-2' : 'flex-1 gap-1'}
    >
      {name && (
        <Text variant="small" weight="semibold" tone="muted" className="w-[14%]">
          {name}
        </Text>
      )}
      {cells.map((cell, at) => (
        <Text
          key={headings[at]}
          variant="small"
          weight="semibold"
          figure
          className={name ? 'flex-1 text-right' : 'text-right'}
        >
          {cell ?? '—'}
        </Text>
      ))}
    </Box>
  );
}
