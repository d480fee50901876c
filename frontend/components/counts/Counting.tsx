import type { CountLine, CountSummary, CountView } from '@optical-shop/domain/stock-counts';
import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useCountLines } from '../../hooks/stock-counts';
import { useCountScans } from '../../hooks/useCountScans';
import { ReceivedItemSearch } from '../inventory/ReceivedItemSearch';
import { Box } from '../ui/Box';
import { EmptyState } from '../ui/EmptyState';
import { PagedList } from '../ui/PagedList';
import { Segments } from '../ui/Segments';
import { CountedDialog } from './CountedDialog';
import { CountFooter } from './CountFooter';
import { CountRow } from './CountRow';
import { ScanOutcome } from './ScanOutcome';

export function Counting({ count }: { count: CountSummary }): ReactElement {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const isOpen = count.status === 'open';
  const sizes = {
    counted: count.counted,
    differing: count.lost.items + count.found.items,
    missing: count.missing,
    stopped: count.stopped_items,
  };
  const views: CountView[] = ['counted', 'differing'];
  if (isOpen) views.push('missing');
  if (count.stopped_items > 0) views.push('stopped');
  const [chosen, setChosen] = useState<CountView>(isOpen ? 'counted' : 'differing');
  const view = views.includes(chosen) ? chosen : 'differing';
  const lines = useCountLines(count.id, view);
  const scans = useCountScans(count.id);
  const [editing, setEditing] = useState<CountLine>();

  return (
    <>
      <Box className="w-full max-w-5xl flex-1 self-center">
        {isOpen && (
          <Box className="gap-2 p-4">
            <ReceivedItemSearch inDialog={false} onItem={({ id, name }) => scans.add(id, name)} />
            <ScanOutcome scans={scans} />
          </Box>
        )}
        <Segments
          tone="emerald"
          value={view}
          onChange={setChosen}
          options={views.map((value) => ({
            value,
            label: t(`counts.views.${value}`),
            count: sizes[value],
          }))}
        />
        <PagedList
          list={lines}
          keyOf={({ item_id }) => item_id}
          renderItem={(line) => (
            <CountRow line={line} onEdit={isOpen ? () => setEditing(line) : undefined} />
          )}
          empty={<EmptyState icon="barcode-outline" title={t(`counts.empty.${view}`)} />}
        />
      </Box>
      {isOwner && (
        <CountFooter
          count={count}
          unsent={scans.waiting + scans.failed.length}
          onFinished={({ stopped_items }) => setChosen(stopped_items ? 'stopped' : 'differing')}
        />
      )}
      {editing && (
        <CountedDialog
          countId={count.id}
          line={editing}
          onSaved={scans.forgetLast}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
