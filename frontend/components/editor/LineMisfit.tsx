import type { Item } from '@optical-shop/domain/items';
import { fitOf } from '@optical-shop/domain/lens-matching';
import { EYES, type Eye } from '@optical-shop/domain/orders';
import type { Refraction } from '@optical-shop/domain/prescriptions';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { SIDE_OF } from '../../utils/draft/add-goods';
import { powerOf } from '../../utils/draft/pair-remarks';
import { Remark } from './Remark';

interface Props {
  item: Item;
  values: Refraction;
  /** With none, it is enough that the item fits either. */
  eyes: readonly Eye[];
}

/** Warns of a stock lens or a box that is not what was prescribed. */
export function LineMisfit({ item, values, eyes }: Props): ReactElement | null {
  const { t } = useTranslation();
  const misfits = (eyes.length > 0 ? eyes : EYES).flatMap((eye) => {
    const side = SIDE_OF[eye];
    const fit = fitOf(item, values, side);
    if (fit !== 'other_power' && fit !== 'other_brand') return [];
    const wanted = fit === 'other_brand' ? values[`${side}_brand`] : powerOf(values, side);
    return t(`pairing.misfit.${fit}.${eye}`, { wanted });
  });
  return misfits.length > (eyes.length > 0 ? 0 : 1) ? <Remark text={misfits.join(' ')} /> : null;
}
