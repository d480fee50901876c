import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTranslation } from '../../context/wording';
import type { Paged } from '../../hooks/usePagedList';
import { useReportFormat } from '../../hooks/useReportFormat';
import { useWide } from '../../hooks/useWide';
import { fitColumns, textOf, type Column, type Figures } from '../../utils/reports/columns';
import { Box } from '../ui/Box';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { ACTION_WIDTH, TableRow, type Cell } from './TableRow';

interface Props<Row> {
  title: string;
  /** The first column, which says what each row is. */
  subject: { heading: string; name: (row: Row) => string; detail?: (row: Row) => string };
  columns: Column<Row>[];
  rows: readonly Row[];
  totals?: Figures<Row>;
  empty: string;
  onOpen?: (row: Row) => void;
  action?: (row: Row) => ReactElement;
  more?: Rest;
}

/** For rows that arrive in parts: how many there are in all, and how to get the next part. */
interface Rest {
  total: number;
  load: () => unknown;
}

export function restOf(query: Paged<unknown>['query'], total: number): Rest | undefined {
  const load = (): unknown => query.fetchNextPage({ cancelRefetch: false });
  return query.hasNextPage ? { total, load } : undefined;
}

const PAGE_ROWS = 20;
/** What the page's and the card's padding take from the window. */
const MARGINS = 82;
const RAIL = 96;

/** Shows a page of rows at a time, so that years of days cost no more to draw than a month. */
export function Table<Row>({
  title,
  subject,
  columns,
  rows,
  totals,
  empty,
  onOpen,
  action,
  more,
}: Props<Row>): ReactElement {
  const { t } = useTranslation();
  const { count } = useReportFormat();
  const { width, fontScale } = useWindowDimensions();
  const room = width - MARGINS - (useWide() ? RAIL : 0);
  const [wanted, setWanted] = useState(0);
  if (rows.length === 0) {
    return (
      <Text variant="small" tone="muted" className="py-6 text-center">
        {empty}
      </Text>
    );
  }

  const page = Math.min(wanted, Math.ceil(rows.length / PAGE_ROWS) - 1);
  const start = page * PAGE_ROWS;
  const shown = rows.slice(start, start + PAGE_ROWS);
  const total = Math.max(more?.total ?? 0, rows.length);
  const { stacked, widths } = fitColumns(
    columns,
    totals ? [...shown, totals] : shown,
    room - (action ? ACTION_WIDTH : 0),
    fontScale,
  );
  const frame = { stacked, action: action && null };

  function cellsOf(figures: Figures<Row>): Cell[] {
    return columns.map((column, index) => {
      const figure = figures[column.of];
      const tone = Number(figure) < 0 ? 'red' : figure === 0 ? 'muted' : undefined;
      return { heading: column.heading, text: textOf(column, figures), tone, width: widths[index] };
    });
  }

  function turnForward(): void {
    setWanted(page + 1);
    if (start + 2 * PAGE_ROWS >= rows.length) more?.load();
  }

  return (
    <Box>
      {total > PAGE_ROWS && (
        <Box className="flex-row items-center justify-end gap-1">
          <Text variant="small" tone="muted" figure aria-live="polite">
            {t('reports.table.shown', {
              first: count(start + 1),
              last: count(start + shown.length),
              total: count(total),
            })}
          </Text>
          <IconButton
            icon="chevron-back"
            label={t('reports.table.previous')}
            disabled={page === 0}
            onPress={() => setWanted(page - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('reports.table.next')}
            disabled={start + shown.length >= total}
            onPress={turnForward}
          />
        </Box>
      )}
      <Box role="table" aria-label={title}>
        {!stacked && (
          <TableRow
            {...frame}
            kind="headings"
            name={subject.heading}
            cells={columns.map(({ heading }, index) => ({
              heading,
              text: heading,
              width: widths[index],
            }))}
          />
        )}
        {shown.map((row, index) => (
          <TableRow
            key={index}
            {...frame}
            name={subject.name(row)}
            detail={subject.detail?.(row)}
            cells={cellsOf(row)}
            onPress={onOpen && (() => onOpen(row))}
            action={action?.(row)}
          />
        ))}
        {totals && (
          <TableRow
            {...frame}
            kind="total"
            name={t('reports.table.total')}
            cells={cellsOf(totals)}
          />
        )}
      </Box>
    </Box>
  );
}
