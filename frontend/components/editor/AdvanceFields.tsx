import { useRef, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import type { ChangeDraft } from '../../utils/draft/draft';
import type { Draft } from '../../utils/draft/schema';
import { AmountField } from '../ui/AmountField';
import { MethodTiles } from '../ui/MethodTiles';
import { KeyPair } from './KeyPair';
import { LabelledRow } from './LabelledRow';

const SHORTCUTS = ['half', 'all'] as const;
/** No one key takes this much off an amount. */
const LONGER_THAN_TYPED = 1000;

interface Props extends Pick<Draft, 'advance' | 'method' | 'deliver_now' | 'walk_in'> {
  /** What a shortcut comes to, while one is chosen. */
  shortcutAmount: number | null;
  fault: string | undefined;
  change: ChangeDraft;
}

export function AdvanceFields(props: Props): ReactElement {
  const { advance, method, deliver_now, walk_in, shortcutAmount, fault, change } = props;
  const { t } = useTranslation();
  const label = t(deliver_now ? 'editor.advance.paidNow' : 'editor.advance.label');
  const typedOver = useRef<{ shortcut: Draft['advance']; amount: number | null }>(undefined);

  /** A scanner types its code into the field, which then gets its old text back in one step. */
  function retype(amount: number | null): void {
    if (typeof advance === 'string')
      typedOver.current = { shortcut: advance, amount: shortcutAmount };
    const heldCode = typeof advance === 'number' && !(advance < (amount ?? 0) * LONGER_THAN_TYPED);
    const before = typedOver.current;
    change({ advance: heldCode && before?.amount === amount ? before.shortcut : amount });
  }

  return (
    <>
      {!walk_in && (
        <LabelledRow label={label}>
          <AmountField
            hideLabel
            placeholder="0"
            label={label}
            value={typeof advance === 'string' ? shortcutAmount : advance}
            onChange={retype}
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
      )}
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
