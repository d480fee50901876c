import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { AmountField } from '../ui/AmountField';
import { MethodTiles } from '../ui/MethodTiles';
import { KeyPair } from './KeyPair';
import { LabelledRow } from './LabelledRow';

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
      <LabelledRow label={label}>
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
      </LabelledRow>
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
