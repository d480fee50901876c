import type { Recall, RecallKind } from '@optical-shop/domain/recalls';
import { useTranslation } from '../../context/wording';
import { useShopFormat } from '../../hooks/useShopFormat';

/** Lenses that have already run out are spoken of in the past. */
export function wordingOf(
  { kind, runs_out_on }: Pick<Recall, 'kind' | 'runs_out_on'>,
  today: string,
): RecallKind | 'lenses_ran_out' {
  return runs_out_on && runs_out_on < today ? 'lenses_ran_out' : kind;
}

/** Why someone is on the list, and when they were last tried. */
export function useRecallReason(): (recall: Recall) => string {
  const { t } = useTranslation();
  const { day, dated, today } = useShopFormat();
  return ({ kind, due_on, runs_out_on, order_no, last_contact_on }) =>
    [
      t(`recalls.${wordingOf({ kind, runs_out_on }, today())}.reason`, {
        ...dated(runs_out_on ?? due_on),
        order: order_no,
      }),
      last_contact_on && t('recalls.lastContact', { day: day(last_contact_on) }),
    ]
      .filter(Boolean)
      .join(' · ');
}
