import { EYES } from '@optical-shop/domain/orders';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useSteady } from '../../hooks/useSteady';
import { eyesWithoutLens, SIDE_OF } from '../../utils/draft/add-goods';
import type { Faults } from '../../utils/draft/check';
import { powerOf, remarksOn } from '../../utils/draft/pair-remarks';
import { isFrame, linesIn } from '../../utils/draft/pairs';
import type { DraftPair } from '../../utils/draft/schema';
import { Box } from '../ui/Box';
import { FieldError } from '../ui/FieldFrame';
import { Text } from '../ui/Text';
import { useOpenEditor } from './editor-context';
import { PairHeader } from './PairHeader';
import { Remark } from './Remark';
import { requestFor } from './scroll-requests';
import { ScrollTarget } from './ScrollTarget';
import { StockOffers } from './StockOffers';

/** An implied pair's heights are sent as the order's own. */
const OWN_HEIGHTS = ['r_fitting_height', 'l_fitting_height'];

function faultsUnder(faults: Faults, path: string): Faults {
  const entries = Object.entries(faults).flatMap(([field, fault]) => {
    if (OWN_HEIGHTS.includes(field)) return [[field, fault]];
    return field.startsWith(`${path}.`) ? [[field.slice(path.length + 1), fault]] : [];
  });
  return Object.fromEntries(entries) as Faults;
}

interface Props {
  pair: DraftPair;
  /** What its lenses are made to. */
  powers: Refraction | undefined;
}

/** What stands above a pair's lines. */
export function PairTop({ pair, powers, index }: Props & { index: number }): ReactElement {
  const { t } = useTranslation();
  const { draft, prescribed, faults, scrollRequest, change } = useOpenEditor();
  const path = `pairs.${index}`;
  const lines = linesIn(draft, pair.key);
  const written = prescribed.glasses;
  const ownFaults = useSteady(faultsUnder(faults, path));
  const remarks = remarksOn(pair, lines, written).map((name) => t(`pairing.remarks.${name}`));
  const made =
    (pair.use === 'near' || pair.use === 'intermediate') &&
    powers &&
    EYES.map((eye) => `${t(`editor.line.${eye}Key`)} ${powerOf(powers, SIDE_OF[eye])}`);
  const isEmpty = lines.length === 0;

  return (
    <ScrollTarget request={requestFor(scrollRequest, path, ...OWN_HEIGHTS)}>
      <PairHeader {...{ pair, index, change }} hasFrame={lines.some(isFrame)} faults={ownFaults} />
      {(made || isEmpty || remarks.length > 0) && (
        <Box className="gap-0.5 bg-blue-50 px-4 pb-1">
          {made && (
            <Text variant="small" weight="semibold" figure>
              {t('pairing.madeTo', { powers: made.join(' · ') })}
            </Text>
          )}
          {remarks.length > 0 && <Remark text={remarks.join(' ')} />}
          {isEmpty && faults[path] && <FieldError>{faults[path]}</FieldError>}
          {isEmpty && !faults[path] && (
            <Text variant="small" tone="muted">
              {t('pairing.empty')}
            </Text>
          )}
        </Box>
      )}
    </ScrollTarget>
  );
}

/** The stock lenses for each of its eyes that has none. */
export function PairOffers({ pair, powers }: Props): ReactElement | null {
  const { draft, add } = useOpenEditor();
  const bare = useSteady(eyesWithoutLens(linesIn(draft, pair.key)));
  if (!powers || bare.length === 0) return null;
  return <StockOffers category="lens" values={powers} eyes={bare} pair={pair.key} onAdd={add} />;
}
