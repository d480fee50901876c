import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useGo, useWayBack } from '../../hooks/useGo';
import { usePlace } from '../../hooks/usePlace';
import { useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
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
  const go = useGo();
  const wide = useWide();
  const isOwner = useIsOwner();
  const [{ id }, setPlace] = usePlace('inventory');
  const [dialog, setDialog] = useState<'item' | 'delivery'>();
  const closeDialog = (): void => setDialog(undefined);
  const closeItem = (): void => setPlace({ id: undefined });
  const wayBack = useWayBack(id);
  const covered = !wide && id !== undefined;

  const actions = (
    <>
      <BandAction
        icon="cloud-upload-outline"
        label={t('inventory.import')}
        onPress={() => go(addresses.import({ kind: 'items' }))}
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
      onBack={wayBack ?? (covered ? closeItem : undefined)}
      actions={isOwner && !covered && actions}
    >
      <ListAndDetail
        list={<ItemList onAdd={() => setDialog('item')} />}
        detail={id ? <ItemPane key={id} id={id} onDeleted={closeItem} /> : null}
        onCloseDetail={wayBack ?? closeItem}
        placeholder={
          <EmptyState
            icon="cube-outline"
            title={t('inventory.choose.title')}
            hint={t('inventory.choose.hint')}
          />
        }
      />
      {dialog === 'item' && (
        <ItemFormDialog onSaved={(item) => setPlace({ id: item.id })} onClose={closeDialog} />
      )}
      {dialog === 'delivery' && <ReceiveGoodsDialog onClose={closeDialog} />}
    </Screen>
  );
}
