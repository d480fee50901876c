import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useCountsUnderWay } from '../../hooks/stock-counts';
import { addresses } from '../../utils/addresses';
import { countName } from '../counts/count-name';
import { LabelsDialog } from '../labels/LabelsDialog';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';
import { RangeDialog } from './RangeDialog';

/** The owner's ways into the stockroom, and everyone's into a count that is under way. */
export function StockTools(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const isOwner = useIsOwner();
  const counts = useCountsUnderWay();
  const [dialog, setDialog] = useState<'labels' | 'range'>();
  const close = (): void => setDialog(undefined);
  return (
    <>
      {isOwner && (
        <ChipRow>
          <Chip
            label={t('supplies.views.reorder')}
            onPress={() => navigate(addresses.stockroom())}
          />
          <Chip
            label={t('supplies.views.counts')}
            onPress={() => navigate(addresses.stockroom({ view: 'counts' }))}
          />
          <Chip label={t('supplies.labels.title')} onPress={() => setDialog('labels')} />
          <Chip label={t('supplies.range.title')} onPress={() => setDialog('range')} />
        </ChipRow>
      )}
      {counts.map((count) => (
        <Button
          key={count.id}
          kind="outline"
          tone="emerald"
          icon="clipboard-outline"
          label={t('counts.join', { name: countName(t, count) })}
          onPress={() => navigate(addresses.stockCount({ id: count.id }))}
        />
      ))}
      {dialog === 'labels' && <LabelsDialog initial={[]} onClose={close} />}
      {dialog === 'range' && <RangeDialog onClose={close} />}
    </>
  );
}
