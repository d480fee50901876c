import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { unitsOf, type GoodsLine } from '../../utils/goods-lines';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { LabelsDialog } from './LabelsDialog';

interface Props {
  received: GoodsLine[];
  onDismiss: () => void;
}

/** What follows a delivery. */
export function LabelsOffer({ received, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const [printing, setPrinting] = useState(false);
  const inactive = received.flatMap(({ item }) => (item.active ? [] : item.name)).join(', ');
  return (
    <>
      <Notice tone="emerald" message={t('inventory.delivery.saved', { count: unitsOf(received) })}>
        <Box className="flex-row flex-wrap gap-2">
          <Button
            tone="emerald"
            icon="pricetags-outline"
            label={t('supplies.labels.offer')}
            onPress={() => setPrinting(true)}
          />
          <Button kind="plain" tone="gray" label={t('common.done')} onPress={onDismiss} />
        </Box>
      </Notice>
      {inactive ? (
        <Notice tone="amber" message={t('supplies.delivery.stillInactive', { names: inactive })} />
      ) : null}
      {printing && <LabelsDialog initial={received} onClose={() => setPrinting(false)} />}
    </>
  );
}
