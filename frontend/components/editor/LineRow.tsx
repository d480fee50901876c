import type { ItemCategory } from '@optical-shop/domain/items';
import { say } from '@optical-shop/domain/messages';
import { MAX_QTY } from '@optical-shop/domain/order-requests';
import { EYES, type Eye } from '@optical-shop/domain/orders';
import { joinsImpliedPair } from '@optical-shop/domain/pairs';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { type TextInput } from 'react-native';
import { useTranslation } from '../../context/wording';
import { useItemOnLine } from '../../hooks/editor/lookups';
import type { ScrollRequest } from '../../hooks/editor/useEditorBase';
import { useLanguage } from '../../hooks/useLanguage';
import { useLatest } from '../../hooks/useLatest';
import type { ChangeDraft } from '../../utils/draft/draft';
import { stockProblem } from '../../utils/draft/lines';
import { withoutLines } from '../../utils/draft/pairs';
import { withEyePressed, withLinesChanged } from '../../utils/draft/rows';
import type { DraftLine } from '../../utils/draft/schema';
import { AmountField } from '../ui/AmountField';
import { Box } from '../ui/Box';
import { FieldError } from '../ui/FieldFrame';
import { IconButton } from '../ui/IconButton';
import { Stepper } from '../ui/Stepper';
import { KeyPair } from './KeyPair';
import { LineMisfit } from './LineMisfit';
import { LineName } from './LineName';
import { LineTerms } from './LineTerms';
import { ScrollTarget } from './ScrollTarget';

/** A browser then skips a line that is scrolled out of view, but lays out one in view twice. */
const PAINTED_IN_VIEW = 'skipped-out-of-view web:[contain-intrinsic-size:auto_57px]';

const FOR_NO_EYE: readonly ItemCategory[] = ['frame', 'solution', 'accessory'];

interface EyeProps {
  name: string;
  eyes: readonly Eye[];
  onPress: (eye: Eye) => void;
}

function EyeKeys({ name, eyes, onPress }: EyeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <KeyPair
      options={EYES.map((value) => ({
        value,
        text: t(`editor.line.${value}Key`),
        label: t(`editor.line.${value}`, { name }),
      }))}
      value={eyes}
      onPress={onPress}
    />
  );
}

interface Props {
  line: DraftLine;
  /** The same for the left eye, which every change also goes to. */
  twin: DraftLine | undefined;
  /** What a stock lens or a box on this line should have. */
  powers: Refraction | undefined;
  /** Units of this line's item on the whole draft. */
  wanted: number;
  /** Units of it that the saved order already has. */
  held: number;
  /** Its tax rate, where the order has more than one. */
  rate: number | undefined;
  oneRow: boolean;
  /** Among the first, which are in view when the editor opens. */
  nearTop: boolean;
  priceFault: string | undefined;
  discountFault: string | undefined;
  fault: string | undefined;
  request: ScrollRequest | undefined;
  change: ChangeDraft;
}

// The compiler does not keep a list's rows apart, and an order may have two hundred.
export const LineRow = memo(function LineRow(props: Props): ReactElement {
  const {
    line,
    twin,
    powers,
    wanted,
    held,
    rate,
    oneRow,
    nearTop,
    priceFault,
    discountFault,
    fault,
    request,
    change,
  } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const [opened, setOpened] = useState(false);
  const price = useRef<TextInput>(null);
  const item = useItemOnLine(line.item_id);
  const problem = item && stockProblem(item, wanted, held);
  const name = line.description;

  const asksForPrice = request !== undefined && line.unit_price === null;
  useEffect(() => {
    if (asksForPrice) price.current?.focus();
  }, [asksForPrice, request]);

  const keys = twin ? [line.key, twin.key] : [line.key];
  const set = useLatest((changes: Partial<DraftLine>) =>
    change((draft) => withLinesChanged(draft, keys, changes)),
  );
  const remove = useLatest(() => change((draft) => withoutLines(draft, keys)));
  const pressEye = useLatest((eye: Eye) =>
    change((draft) => withEyePressed(draft, { line, twin }, eye)),
  );

  // A draft from version 1.0.0 does not say what kind of item a line has.
  const category = line.category ? undefined : item?.category;
  useEffect(() => {
    if (category) set(joinsImpliedPair(category) ? { category } : { category, pair: null });
  }, [category, set]);

  // The item may have been given another rate while the draft was on hold.
  const itemRate = item && held === 0 ? item.tax_rate_id : line.item_tax_rate_id;
  useEffect(() => {
    if (itemRate !== line.item_tax_rate_id) set({ item_tax_rate_id: itemRate });
  }, [itemRate, line.item_tax_rate_id, set]);

  // It stays open once the fault is mended, or the field would go from under the cursor.
  if (discountFault && !opened) setOpened(true);
  const error = fault ?? (problem && say(language, problem.key, problem.values));
  const eyes = twin ? EYES : EYES.filter((eye) => eye === line.eye);
  const hasEye = line.eye !== null || !(line.category && FOR_NO_EYE.includes(line.category));
  const eyeKeys = hasEye && <EyeKeys name={name} eyes={eyes} onPress={pressEye} />;
  const isLens = line.category === 'lens' || line.category === 'contact_lens';
  const figures = (
    <>
      <Stepper
        hideLabel
        label={t('editor.line.quantity', { name })}
        max={MAX_QTY}
        value={line.qty}
        onChange={(qty) => set({ qty })}
      />
      <AmountField
        ref={price}
        hideLabel
        label={t('editor.line.price', { name })}
        placeholder={t('editor.line.priceHint')}
        value={line.unit_price}
        onChange={(unit_price) => set({ unit_price })}
        error={priceFault}
        className={oneRow ? 'w-28' : 'flex-1'}
      />
    </>
  );

  return (
    <ScrollTarget
      request={request}
      testID="order-line"
      className={`gap-1 border-b border-gray-200 px-4 ${oneRow ? 'py-1' : 'pb-2'} ${nearTop ? 'contained-row' : PAINTED_IN_VIEW}`}
    >
      <Box className="flex-row items-start gap-2">
        <LineName
          line={line}
          isTwin={twin !== undefined}
          rate={rate}
          open={opened}
          onPress={() => setOpened(!opened)}
        />
        {oneRow && eyeKeys}
        {oneRow && figures}
        <IconButton
          icon="trash-outline"
          size={20}
          label={t('common.remove', { label: name })}
          onPress={remove}
          className="-ml-2 -mr-3 h-12"
        />
      </Box>
      {!oneRow && (
        <Box className="flex-row items-start gap-2">
          {figures}
          {eyeKeys}
        </Box>
      )}
      {error ? <FieldError>{error}</FieldError> : null}
      {isLens && item && powers && <LineMisfit item={item} values={powers} eyes={eyes} />}
      {opened && (
        <LineTerms
          line={line}
          isTwin={twin !== undefined}
          discountFault={discountFault}
          set={set}
        />
      )}
    </ScrollTarget>
  );
});
