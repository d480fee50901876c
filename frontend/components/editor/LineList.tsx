import { madeTo } from '@optical-shop/domain/made-to';
import { EYES } from '@optical-shop/domain/orders';
import { MAX_PAIRS } from '@optical-shop/domain/pairs';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSteady } from '../../hooks/useSteady';
import { isFrame, isLens, isService, linesIn, withAnotherPair } from '../../utils/draft/pairs';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { PairOffers, PairTop } from './PairParts';
import { ScrollTarget } from './ScrollTarget';
import { StockOffers } from './StockOffers';
import { useOpenEditor } from './editor-context';
import { useLineRows } from './useLineRows';

/** Lenses for a frame that has none yet, and boxes for someone who has come for them. */
function LooseOffers(): ReactElement {
  const { draft, prescribed, add } = useOpenEditor();
  const { lines, pairs, contact_prescription_id } = draft;
  const boxes = lines.filter(({ category }) => category === 'contact_lens');
  const bare = useSteady(EYES.filter((eye) => !boxes.some((line) => (line.eye ?? eye) === eye)));
  const { glasses, contact_lenses } = prescribed;
  const wantsBoxes = bare.length > 0 && (contact_prescription_id !== null || lines.length === 0);
  return (
    <>
      {glasses && pairs.length === 0 && lines.some(isFrame) && (
        <StockOffers category="lens" values={glasses} eyes={EYES} onAdd={add} />
      )}
      {contact_lenses && wantsBoxes && (
        <StockOffers category="contact_lens" values={contact_lenses} eyes={bare} onAdd={add} />
      )}
    </>
  );
}

export function LineList(): ReactElement {
  const { t } = useTranslation();
  const { draft, prescribed, faults, scrollRequest, change } = useOpenEditor();
  const { lines, pairs } = draft;
  const { glasses } = prescribed;
  const rowsIn = useLineRows();
  const powers = useSteady(
    glasses
      ? pairs.map(
          ({ use, intermediate_add }) =>
            madeTo(glasses, { use, intermediate_add: intermediate_add || null }).powers,
        )
      : [],
  );
  const isPaired = pairs.length > 0;
  const hasLoose = linesIn(draft, null).length > 0;
  const mayPair = isPaired
    ? pairs.length < MAX_PAIRS &&
      !draft.remake &&
      lines.some(({ pair }) => pair === pairs.at(-1)?.key)
    : !draft.deliver_now && lines.some((line) => isService(line) || isLens(line));
  return (
    // As a flex column, a browser would lay out every line again at each keystroke.
    <Box className="web:block">
      {lines.length === 0 && !isPaired && (
        <Box className="items-center gap-1 border-b border-gray-200 px-4 py-7">
          <Icon name="glasses-outline" size={56} tone="faint" />
          <Text variant="row">{t('editor.noLines')}</Text>
          <Text variant="small" tone="muted" className="text-center">
            {t('editor.noLinesHint')}
          </Text>
        </Box>
      )}
      {/* One list, so that a line which joins a pair keeps its fields, and the cursor in them. */}
      {[
        ...pairs.flatMap((pair, index) => [
          <PairTop key={`top-${pair.key}`} pair={pair} index={index} powers={powers[index]} />,
          ...rowsIn(pair.key, powers[index]),
          <PairOffers key={`offers-${pair.key}`} pair={pair} powers={powers[index]} />,
        ]),
        isPaired && (mayPair || hasLoose) && (
          <Box
            key="loose"
            className="min-h-8 flex-row items-center justify-between border-b border-gray-200 bg-gray-50 pl-4 pr-1"
          >
            <Text variant="small" weight="semibold" tone="muted" className="shrink">
              {hasLoose ? t('pairing.loose') : ''}
            </Text>
            {mayPair && (
              <Button
                kind="plain"
                icon="add"
                label={t('pairing.add')}
                onPress={() => change(withAnotherPair)}
              />
            )}
          </Box>
        ),
        ...rowsIn(null),
      ]}
      <LooseOffers />
      {mayPair && !isPaired && (
        <Box className="items-end border-b border-gray-200 pr-1">
          <Button
            kind="plain"
            icon="glasses-outline"
            label={t('pairing.addFirst')}
            onPress={() => change(withAnotherPair)}
          />
        </Box>
      )}
      {faults.lines && (
        <ScrollTarget
          request={scrollRequest?.field === 'lines' ? scrollRequest : undefined}
          className="px-4 pt-3"
        >
          <Notice message={faults.lines} />
        </ScrollTarget>
      )}
    </Box>
  );
}
