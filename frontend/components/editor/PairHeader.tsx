import { PAIR_USES } from '@optical-shop/domain/made-to';
import { say } from '@optical-shop/domain/messages';
import { EYES } from '@optical-shop/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { SIDE_OF } from '../../utils/draft/add-goods';
import type { Faults } from '../../utils/draft/check';
import type { ChangeDraft } from '../../utils/draft/draft';
import { withoutPair, withPairChanged } from '../../utils/draft/pairs';
import type { DraftPair } from '../../utils/draft/schema';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/IconButton';
import { NumberField } from '../ui/NumberField';
import { SelectField } from '../ui/SelectField';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { LabelledRow } from './LabelledRow';

interface Props {
  pair: DraftPair;
  index: number;
  hasFrame: boolean;
  /** By the name of the pair's field. */
  faults: Faults;
  change: ChangeDraft;
}

/** What a pair's ticket says besides its lines and the prescription. */
export function PairHeader({ pair, index, hasFrame, faults, change }: Props): ReactElement {
  const { t, language } = useTranslation();
  const number = index + 1;
  const named = (label: string): string => (index ? t('pairing.named', { label, number }) : label);
  const set = (changes: Partial<DraftPair>): void =>
    change((draft) => withPairChanged(draft, pair.key, changes));
  const uses = PAIR_USES.map((value) => ({ value, label: say(language, `doc_use_${value}`) }));
  const asWritten = pair.use ? [] : [{ value: 'written', label: t('pairing.asWritten') } as const];

  return (
    <Box className="gap-1 bg-blue-50 px-4 py-1">
      <Box className="flex-row items-start">
        <Box className="flex-1 flex-row flex-wrap items-start gap-x-2 gap-y-1">
          <Box className="w-60 grow flex-row items-start gap-2">
            <Box className="min-h-12 justify-center pr-2">
              <Text variant="row" tone="blue" heading>
                {t('pairing.pair', { number })}
              </Text>
            </Box>
            <SelectField
              hideLabel
              label={named(t('pairing.use'))}
              options={[...asWritten, ...uses]}
              value={pair.use ?? 'written'}
              onChange={(use) => use !== 'written' && set({ use, use_guessed: false })}
              error={faults.use}
              className="flex-1"
            />
          </Box>
          <Box className="w-60 grow flex-row items-start gap-2">
            {EYES.map((eye) => {
              const field = `${SIDE_OF[eye]}_fitting_height` as const;
              return (
                <NumberField
                  key={eye}
                  decimal
                  hideLabel
                  label={named(t(`editor.${eye}Height`))}
                  placeholder={t('pairing.heightHint')}
                  leading={
                    <Text variant="small" weight="semibold" tone="muted" className="pl-3">
                      {t(`editor.line.${eye}Key`)}
                    </Text>
                  }
                  value={pair[field]}
                  onChange={(height) => set({ [field]: height })}
                  error={faults[field]}
                  className="flex-1"
                />
              );
            })}
          </Box>
        </Box>
        <IconButton
          icon="close"
          size={20}
          label={t('pairing.undo', { number })}
          onPress={() => change((draft) => withoutPair(draft, pair.key))}
          className="-mr-3 h-12"
        />
      </Box>
      {pair.use === 'intermediate' && (
        <LabelledRow label={t('pairing.intermediateAdd')}>
          <NumberField
            decimal
            hideLabel
            label={named(t('pairing.intermediateAdd'))}
            value={pair.intermediate_add}
            onChange={(intermediate_add) => set({ intermediate_add })}
            error={faults.intermediate_add}
            className="flex-1"
          />
        </LabelledRow>
      )}
      {pair.use !== null && (!hasFrame || pair.own_frame !== '') && (
        <LabelledRow label={t('pairing.ownFrame')}>
          <TextField
            hideLabel
            label={named(t('pairing.ownFrame'))}
            placeholder={t('pairing.ownFrameHint')}
            value={pair.own_frame}
            onChange={(own_frame) => set({ own_frame })}
            error={faults.own_frame}
            className="flex-1"
          />
        </LabelledRow>
      )}
    </Box>
  );
}
