import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from '../../context/wording';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { AmountField } from '../ui/AmountField';
import { MethodTiles } from '../ui/MethodTiles';
import { Text } from '../ui/Text';
import { KeyPair } from './KeyPair';

const SHORTCUTS = ['half', 'all'] as const;

interface Props extends Pick<Draft, 'advance' | 'method' | 'deliver_now'> {
  /** What a shortcut comes to, while one is chosen. */
  shortcutAmount: number | null;
  fault: string | undefined;
  change: ChangeDraft;
}

export function AdvanceFields(props: Props): ReactElement {
  const { advance, method, deliver_now, shortcutAmount, fault, change } = props;
  const { t } = useTranslation();
  const label = t(deliver_now ? 'editor.advance.paidNow' : 'editor.advance.label');
  return (
    <>
      <View className="flex-row items-start gap-2">
        <Text variant="small" weight="semibold" className="w-24 sm:w-36 pt-3.5">
          {label}
        </Text>
        <AmountField
          hideLabel
          placeholder="0"
          label={label}
          value={typeof advance === 'string' ? shortcutAmount : advance}
          onChange={(amount) => change({ advance: amount })}
          error={fault}
          className="flex-1"
        />
        <KeyPair
          options={SHORTCUTS.map((value) => {
            const text = t(`editor.advance.${value}`);
            return { value, text, label: text };
          })}
          value={advance}
          onPress={(shortcut) => change({ advance: shortcut === advance ? null : shortcut })}
        />
      </View>
      {advance !== null && (
        <MethodTiles
          compact
          hideLabel
          label={t('editor.advance.method')}
          value={method}
          onChange={(chosen) => change({ method: chosen })}
        />
      )}
    </>
  );
}
