import { EYE_PARTS, type EyePart } from '@optical-shop/domain/documents/prescription';
import { SIDES, type PrescriptionKind, type Side } from '@optical-shop/domain/prescriptions';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../context/wording';
import { stepFigure, stepOf, type PrescriptionForm } from '../../utils/prescription-form';
import { Box } from '../ui/Box';
import { Text } from '../ui/Text';
import { FigureBox } from './FigureBox';
import { FigureErrors } from './FigureErrors';
import { PadKey } from './PadKey';

interface Props {
  form: PrescriptionForm;
  kind: PrescriptionKind;
  onPaste: (text: string) => void;
  /** Shortcuts that share a line with the step keys. */
  children: ReactElement;
}

/** Below this width an eye's boxes do not fit in a line, and each eye takes two. */
const ONE_LINE_FROM = 740;
/** The dialog does not grow with the text, however wide the screen. */
const LARGEST_TEXT_IN_LINE = 1.15;
const widthOf = (part: EyePart): string =>
  part === 'sph' || part === 'cyl' ? 'flex-[5]' : 'flex-[3]';

/** Tab runs along the right eye and then the left, as a prescription is read out. */
export function EntryGrid({ form, kind, onPaste, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ONE_LINE_FROM * fontScale && fontScale <= LARGEST_TEXT_IN_LINE;
  const allParts = EYE_PARTS[kind];
  const headingOf = (part: EyePart): string =>
    t(`prescriptions.parts.${part === 'sph' && kind === 'contact_lenses' ? 'power' : part}`);
  const [activeSide, setActiveSide] = useState<Side>('r');
  const [activePart, setActivePart] = useState<EyePart>('sph');
  const nameOf = (side: Side, part: EyePart): string =>
    t(`prescriptions.box.${side}`, { part: headingOf(part) });

  const boxes = (side: Side, parts: readonly EyePart[]): ReactElement[] =>
    parts.map((part) => (
      <FigureBox
        key={part}
        form={form}
        name={`${side}_${part}`}
        label={headingOf(part)}
        aria-label={nameOf(side, part)}
        hideLabel={roomy}
        autoFocus={side === 'r' && part === 'sph'}
        className={widthOf(part)}
        onFocus={() => {
          setActiveSide(side);
          setActivePart(part);
        }}
        onPaste={onPaste}
      />
    ));

  const errors = (side: Side): ReactElement => (
    <FigureErrors
      form={form}
      boxes={allParts.map((part) => [`${side}_${part}`, nameOf(side, part)])}
    />
  );

  function stepKeys(side: Side, part: EyePart, caption: string): ReactElement {
    const name = `${side}_${part}` as const;
    const [label, step] = [nameOf(side, part), stepOf(name)];
    return (
      <Box className="flex-row items-center gap-2">
        <Text variant="small" tone="muted">
          {caption}
        </Text>
        <PadKey
          text={`−${step}`}
          label={t('prescriptions.stepDown', { label })}
          onPress={() => stepFigure(form, name, -1)}
        />
        <PadKey
          text={`+${step}`}
          label={t('prescriptions.stepUp', { label })}
          onPress={() => stepFigure(form, name, 1)}
        />
      </Box>
    );
  }

  if (!roomy) {
    return (
      <Box className="gap-3">
        {SIDES.map((side) => {
          const part = activeSide === side ? activePart : 'sph';
          return (
            <Box key={side} className="gap-2 rounded-xl border border-gray-200 p-3 pt-2">
              <Box className="flex-row flex-wrap items-center justify-between">
                <Text variant="row">{t(`prescriptions.eyes.${side}`)}</Text>
                {stepKeys(side, part, headingOf(part))}
              </Box>
              <Box className="flex-row items-start gap-2">{boxes(side, allParts.slice(0, 2))}</Box>
              <Box className="flex-row items-start gap-2">{boxes(side, allParts.slice(2))}</Box>
              {errors(side)}
            </Box>
          );
        })}
        {children}
      </Box>
    );
  }
  return (
    <Box className="gap-2">
      <Box aria-hidden className="flex-row gap-2 pl-[88px]">
        {allParts.map((part) => (
          <Text key={part} variant="small" weight="semibold" className={widthOf(part)}>
            {headingOf(part)}
          </Text>
        ))}
      </Box>
      {SIDES.map((side) => (
        <Box key={side} className="gap-1">
          <Box className="flex-row items-start gap-2">
            <Text variant="row" className="w-20 py-3" maxFontSizeMultiplier={1}>
              {t(`prescriptions.eyes.${side}`)}
            </Text>
            {boxes(side, allParts)}
          </Box>
          <Box className="gap-1 pl-[88px]">{errors(side)}</Box>
        </Box>
      ))}
      <Box className="flex-row items-start justify-between gap-2">
        <Box className="flex-1">{children}</Box>
        {stepKeys(activeSide, activePart, nameOf(activeSide, activePart))}
      </Box>
    </Box>
  );
}
