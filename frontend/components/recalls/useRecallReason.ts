import type { Recall } from '@optical-shop/domain/recalls';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';

/** Why someone is on the list, and when they were last tried. */
export function useRecallReason(): (recall: Recall) => string {
  const { t } = useTranslation();
  const { day } = useShopFormat();
  return ({ kind, due_on, runs_out_on, order_no, last_contact_on }) =>
    [
      t(`recalls.${kind}.reason`, { day: day(runs_out_on ?? due_on), order: order_no }),
      last_contact_on && t('recalls.lastContact', { day: day(last_contact_on) }),
    ]
      .filter(Boolean)
      .join(' · ');
}
