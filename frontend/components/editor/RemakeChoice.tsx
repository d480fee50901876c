import { linesToRemake } from '@optical-shop/domain/pairs';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrder } from '../../hooks/orders';
import type { ChangeDraft } from '../../utils/draft/draft';
import { remakeChoices, remakeOf } from '../../utils/draft/repeats';
import type { Draft } from '../../utils/draft/schema';
import { Box } from '../ui/Box';
import { Chip } from '../ui/Chip';

interface Props {
  remake: NonNullable<Draft['remake']>;
  change: ChangeDraft;
}

/** Which pair is made again, where the order has more than one thing that could be. */
export function RemakeChoice({ remake, change }: Props): ReactElement | null {
  const { t } = useTranslation();
  const order = useOrder(remake.order_id).data;
  const choices = order ? remakeChoices(order) : [];
  if (!order || choices.length < 2) return null;

  const choose = (pair: number | null): void =>
    change((draft) => {
      const { lines, pairs, prescription_id, contact_prescription_id } = remakeOf(
        order,
        draft,
        pair,
      );
      const chosen = { lines, pairs, prescription_id, contact_prescription_id };
      return pair === remake.pair ? {} : { ...chosen, remake: { ...remake, pair } };
    });
  return (
    <Box role="group" aria-label={t('pairing.remakeWhich')} className="flex-row flex-wrap gap-1.5">
      {choices.map((pair) => {
        const name = pair === null ? t('pairing.loose') : t('pairing.pair', { number: pair + 1 });
        const [first] = linesToRemake(order.lines, pair);
        return (
          <Chip
            key={name}
            label={`${name} · ${first?.description}`}
            selected={pair === remake.pair}
            onPress={() => choose(pair)}
          />
        );
      })}
    </Box>
  );
}
