import { say } from '@optical-shop/domain/messages';
import { MAX_QTY } from '@optical-shop/domain/order-requests';
import { EYES } from '@optical-shop/domain/orders';
import { lineTotal } from '@optical-shop/domain/totals';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useItemOnLine } from '../../hooks/editor/lookups';
import type { ScrollRequest } from '../../hooks/editor/useEditor';
import { useLanguage } from '../../hooks/useLanguage';
import { useLatest } from '../../hooks/useLatest';
import { useShopFormat } from '../../hooks/useShopFormat';
import type { ChangeDraft } from '../../utils/draft/draft';
import { priced } from '../../utils/draft/figures';
import { stockProblem, withLine } from '../../utils/draft/lines';
import type { DraftLine } from '../../utils/draft/schema';
import { AmountField } from '../ui/AmountField';
import { FieldFrame } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Stepper } from '../ui/Stepper';
import { Text } from '../ui/Text';
import { KeyPair } from './KeyPair';
import { ScrollTarget } from './ScrollTarget';

/** A browser then skips the lines that are scrolled out of view. */
const PAINTED_IN_VIEW = 'web:[contain-intrinsic-size:auto_103px] web:[content-visibility:auto]';

interface EyeProps extends Pick<DraftLine, 'eye'> {
  name: string;
  set: (changes: Partial<DraftLine>) => void;
}

function EyeKeys({ name, eye, set }: EyeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyPair
      options={EYES.map((value) => ({
        value,
        text: t(`editor.line.${value}Key`),
        label: t(`editor.line.${value}`, { name }),
      }))}
      value={eye}
      onPress={(pressed) => set({ eye: pressed === eye ? null : pressed })}
    />
  );
}

interface Props {
  line: DraftLine;
  /** Units of this line's item on the whole draft. */
  wanted: number;
  /** Units of it that the saved order already has. */
  held: number;
  priceFault: string | undefined;
  fault: string | undefined;
  request: ScrollRequest | undefined;
  change: ChangeDraft;
}

// The compiler does not keep a list's rows apart, and an order may have two hundred.
export const LineRow = memo(function LineRow(props: Props): ReactElement {
  const { line, wanted, held, priceFault, fault, request, change } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { money } = useShopFormat();
  const price = useRef<TextInput>(null);
  const item = useItemOnLine(line.item_id);
  const problem = item && stockProblem(item, wanted, held);
  const name = line.description;

  const asksForPrice = request !== undefined && line.unit_price === null;
  useEffect(() => {
    if (asksForPrice) price.current?.focus();
  }, [asksForPrice, request]);

  const set = useLatest((changes: Partial<DraftLine>) =>
    change(({ lines }) => ({ lines: withLine(lines, { ...line, ...changes }) })),
  );
  const setQty = useLatest((qty: number) => set({ qty }));
  const remove = useLatest(() =>
    change(({ lines }) => ({ lines: lines.filter(({ key }) => key !== line.key) })),
  );

  return (
    <ScrollTarget
      request={request}
      testID="order-line"
      className={`border-b border-gray-200 px-4 pb-2 pt-0.5 ${PAINTED_IN_VIEW}`}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="row" className="flex-1 py-1">
          {name}
        </Text>
        <Text variant="row" figure>
          {money(lineTotal(priced(line)))}
        </Text>
        <IconButton
          icon="trash-outline"
          size={20}
          label={t('common.remove', { label: name })}
          onPress={remove}
          className="-mr-3"
        />
      </View>
      <FieldFrame
        bare
        hideLabel
        label={name}
        error={fault ?? (problem && say(language, problem.key, problem.values))}
      >
        <View className="flex-row items-start gap-2">
          <Stepper
            hideLabel
            label={t('editor.line.quantity', { name })}
            max={MAX_QTY}
            value={line.qty}
            onChange={setQty}
          />
          <AmountField
            ref={price}
            hideLabel
            label={t('editor.line.price', { name })}
            placeholder={t('editor.line.priceHint')}
            value={line.unit_price}
            onChange={(unit_price) => set({ unit_price })}
            error={priceFault}
            trailing={
              <Text variant="small" tone="muted" className="hidden pr-3 sm:flex">
                {t('editor.line.each')}
              </Text>
            }
            className="flex-1"
          />
          <EyeKeys name={name} eye={line.eye} set={set} />
        </View>
      </FieldFrame>
    </ScrollTarget>
  );
});
