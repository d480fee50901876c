import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { LABEL_PAPER_NAMES, useLabelPaper } from '../../hooks/useLabelPaper';
import { useShopFormat } from '../../hooks/useShopFormat';
import { printPages } from '../../services/printing';
import { showErrorToast, showFailure } from '../../services/toasts';
import { barWidthFor, LABEL_PAPERS, labelsPrintout } from '../../utils/documents/labels';
import { unitsOf, unreadLine, type GoodsLine } from '../../utils/goods-lines';
import { GoodsLines } from '../inventory/GoodsLines';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { Notice } from '../ui/Notice';
import { SelectField } from '../ui/SelectField';
import { Stepper } from '../ui/Stepper';

const MOST_LABELS = 2000;

const codeOf = ({ item }: GoodsLine): string => item.barcode ?? item.sku;

interface Props {
  initial: GoodsLine[];
  onClose: () => void;
}

export function LabelsDialog({ initial, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { money } = useShopFormat();
  const [lines, setLines] = useState(initial);
  const [printed, setPrinted] = useState(lines);
  const [name, choose] = useLabelPaper();
  const [start, setStart] = useState(1);
  const paper = LABEL_PAPERS[name];
  const perPage = paper.columns * paper.rows;
  const count = unitsOf(lines);
  const isUnfit = (line: GoodsLine): boolean => barWidthFor(codeOf(line), paper) === null;
  const unfit = lines.filter((line) => line.qty > 0 && isUnfit(line)).length;

  function print(): void {
    const unread = unreadLine(lines);
    if (unread) return showErrorToast(t('inventory.delivery.unread', { name: unread.item.name }));
    if (count > MOST_LABELS)
      return showErrorToast(t('supplies.labels.many', { limit: MOST_LABELS }));
    const labels = lines.flatMap((line) => {
      const label = { name: line.item.name, price: money(line.item.price), code: codeOf(line) };
      return Array.from({ length: line.qty }, () => label);
    });
    setPrinted(lines);
    printPages(labelsPrintout(labels, paper, start)).catch(showFailure);
  }

  return (
    <Dialog
      wide
      title={t('supplies.labels.title')}
      dirty={lines !== printed && lines.length > 0}
      onClose={onClose}
      footer={
        <Button
          tone="emerald"
          icon="print-outline"
          label={count > 0 ? t('supplies.labels.print', { count }) : t('supplies.labels.offer')}
          disabled={count === 0 || Number.isNaN(start)}
          onPress={print}
        />
      }
    >
      <Box className="flex-row flex-wrap items-start gap-3">
        <SelectField
          className="min-w-[240px] flex-1"
          label={t('supplies.labels.paper')}
          hint={t('supplies.labels.scale')}
          value={name}
          options={LABEL_PAPER_NAMES.map((value) => ({
            value,
            label: t(`supplies.labels.papers.${value}`),
          }))}
          onChange={(next) => {
            choose(next);
            setStart(1);
          }}
        />
        {perPage > 1 && (
          <Stepper
            label={t('supplies.labels.start')}
            hint={t('supplies.labels.startHint')}
            value={start}
            max={perPage}
            onChange={setStart}
          />
        )}
      </Box>
      {unfit > 0 && <Notice tone="amber" message={t('supplies.labels.unfit', { count: unfit })} />}
      <GoodsLines
        purpose="labels"
        lines={lines}
        onChange={setLines}
        detailOf={(line) => `${codeOf(line)} · ${money(line.item.price)}`}
        warningOf={(line) => (isUnfit(line) ? t('supplies.labels.noBarcode') : undefined)}
        empty={
          <EmptyState
            icon="pricetags-outline"
            title={t('supplies.lines.emptyTitle')}
            hint={t('supplies.lines.empty')}
          />
        }
      />
    </Dialog>
  );
}
