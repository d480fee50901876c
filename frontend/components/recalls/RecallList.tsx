import { RECALL_KINDS, type Recall } from '@optical-shop/domain/recalls';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useRecalls } from '../../hooks/recalls';
import { useListParams } from '../../hooks/useScreenParams';
import { useWide } from '../../hooks/useWide';
import { showToast } from '../../services/toasts';
import { PersonLine } from '../customers/PersonLine';
import { Box } from '../ui/Box';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { RecallDialog } from './RecallDialog';
import { useRecallReason } from './useRecallReason';

/** The next page is asked for while a few rows are still to do. */
const ROWS_AHEAD = 5;

const keyOf = ({ order_id, customer_id }: Recall): string => order_id ?? customer_id;

export function RecallList(): ReactElement {
  const { t } = useTranslation();
  const [params, setParams] = useListParams('customers');
  const kind = RECALL_KINDS.find((one) => one === params.kind) ?? 'eye_test';
  const list = useRecalls(kind);
  const reasonOf = useRecallReason();
  const wide = useWide();
  // The row is kept whole: it may leave the list, when someone else records a contact.
  const [open, setOpen] = useState<{ recall: Recall; following: Recall[] }>();

  function show(recall: Recall | undefined, earlier: Recall[] = []): void {
    if (!recall) return setOpen(undefined);
    const at = list.items.findIndex((row) => keyOf(row) === keyOf(recall));
    const following = at < 0 ? earlier : list.items.slice(at + 1);
    if (following.length < ROWS_AHEAD && list.query.hasNextPage) void list.query.fetchNextPage();
    setOpen({ recall, following });
    if (wide) setParams({ id: recall.customer_id });
  }

  function moveOn({ recall, following }: NonNullable<typeof open>): void {
    const stillDue = new Set(list.items.map(keyOf));
    const [next, ...rest] = following.filter(
      (row) => row.customer_id !== recall.customer_id && stillDue.has(keyOf(row)),
    );
    if (!next) showToast(t('recalls.atEnd'));
    show(next, rest);
  }

  return (
    <>
      <Box className="px-4 pt-4">
        <ChipRow>
          {RECALL_KINDS.map((one) => (
            <Chip
              key={one}
              label={t(`recalls.${one}.title`)}
              selected={one === kind}
              onPress={() => setParams({ kind: one })}
            />
          ))}
        </ChipRow>
      </Box>
      <PagedList
        list={list}
        keyOf={keyOf}
        empty={
          <EmptyState
            icon="checkmark-done"
            title={t('recalls.none')}
            hint={t(`recalls.${kind}.hint`)}
          />
        }
        renderItem={(recall) => (
          <Card dense selected={recall.customer_id === params.id} onPress={() => show(recall)}>
            <PersonLine name={recall.name} detail={reasonOf(recall)} />
          </Card>
        )}
      />
      {open && (
        <RecallDialog
          key={keyOf(open.recall)}
          recall={open.recall}
          onNext={() => moveOn(open)}
          onOpenCustomer={() => {
            setOpen(undefined);
            setParams({ id: open.recall.customer_id });
          }}
          onClose={() => setOpen(undefined)}
        />
      )}
    </>
  );
}
