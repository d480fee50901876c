import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useListParams } from '../../hooks/useScreenParams';
import { useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
import type { GoodsLine } from '../../utils/goods-lines';
import { LabelsOffer } from '../labels/LabelsOffer';
import { ScanButton } from '../scanning/ScanButton';
import { BandAction } from '../shared/BandAction';
import { Screen } from '../shared/Screen';
import { EmptyState } from '../ui/EmptyState';
import { ListAndDetail } from '../ui/ListAndDetail';
import { ReceiveGoodsDialog } from './ReceiveGoodsDialog';
import { ItemFormDialog } from './ItemFormDialog';
import { ItemList } from './ItemList';
import { ItemPane } from './ItemPane';

export function InventoryTab(): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const wide = useWide();
  const isOwner = useIsOwner();
  const [{ id }, setParams, back] = useListParams('inventory');
  const [dialog, setDialog] = useState<'item' | 'delivery'>();
  const [received, setReceived] = useState<GoodsLine[]>();
  const closeDialog = (): void => setDialog(undefined);
  const closeItem = (): void => setParams({ id: undefined });
  const covered = !wide && id !== undefined;

  const actions = (
    <>
      <BandAction
        minor
        icon="cloud-upload-outline"
        label={t('inventory.import')}
        onPress={() => navigate(addresses.import({ kind: 'items' }))}
      />
      <BandAction
        icon="cube-outline"
        label={t('inventory.delivery.title')}
        onPress={() => setDialog('delivery')}
      />
      <BandAction icon="add" label={t('inventory.addItem')} onPress={() => setDialog('item')} />
    </>
  );

  return (
    <Screen
      title={t('common.tabs.inventory')}
      tone="emerald"
      onBack={back}
      actions={isOwner && !covered && actions}
    >
      <ListAndDetail
        list={
          <ItemList onAdd={() => setDialog('item')}>
            {received && (
              <LabelsOffer received={received} onDismiss={() => setReceived(undefined)} />
            )}
          </ItemList>
        }
        detail={id ? <ItemPane key={id} id={id} onDeleted={closeItem} /> : null}
        onBack={back}
        scanner={<ScanButton onItem={(item) => setParams({ id: item.id })} />}
        placeholder={
          <EmptyState
            icon="cube-outline"
            title={t('inventory.choose.title')}
            hint={t('inventory.choose.hint')}
          />
        }
      />
      {dialog === 'item' && (
        <ItemFormDialog onSaved={(item) => setParams({ id: item.id })} onClose={closeDialog} />
      )}
      {dialog === 'delivery' && (
        <ReceiveGoodsDialog onReceived={setReceived} onClose={closeDialog} />
      )}
    </Screen>
  );
}
