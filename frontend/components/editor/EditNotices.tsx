import { hasGoneToLab } from '@optical-shop/domain/pairs';
import type { ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useOrder } from '../../hooks/orders';
import { useShopFormat } from '../../hooks/useShopFormat';
import { contentsOf } from '../../utils/draft/draft';
import { changedParts, type Part } from '../../utils/draft/merge';
import type { EditedOrder } from '../../utils/draft/schema';
import { Remark } from './Remark';
import { useOpenEditor } from './editor-context';

const ON_THE_TICKET: readonly Part[] = ['lines', 'pairs', 'prescription_id'];

/** What saving an edit brings about beyond the order itself. */
export function EditNotices({ began }: { began: EditedOrder }): ReactElement | null {
  const { t } = useTranslation();
  const { money, today } = useShopFormat();
  const { draft, figures } = useOpenEditor();
  const saved = useOrder(began.id).data;
  if (!saved) return null;
  const rise = figures.total - saved.total;
  const outdatesTicket =
    hasGoneToLab(saved) &&
    changedParts(contentsOf(began), draft).some((part) => ON_THE_TICKET.includes(part));
  return (
    <>
      {outdatesTicket && <Remark text={t('editor.labHasTicket')} />}
      {rise !== 0 && today() > saved.day && (
        <Remark
          text={t(rise > 0 ? 'editor.issuesDebitNote' : 'editor.issuesCreditNote', {
            amount: money(Math.abs(rise)),
          })}
        />
      )}
    </>
  );
}
