import { useState, type ReactElement } from 'react';
import { useIsOwner } from '../../context/account';
import { useTranslation } from '../../context/wording';
import { useGo } from '../../hooks/useGo';
import { usePlace } from '../../hooks/usePlace';
import { useWide } from '../../hooks/useWide';
import { addresses } from '../../utils/addresses';
import { Screen } from '../shared/Screen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ListAndDetail } from '../ui/ListAndDetail';
import { DeliveryDialog } from './DeliveryDialog';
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
  const covered = !wide && id !== undefined;

  function action(icon: IconName, label: string, onPress: () => void): ReactElement {
    const look = { icon, label, onPress };
    return wide ? <Button kind="onBand" {...look} /> : <IconButton tone="white" {...look} />;
  }
  const actions = (
    <>
      {action('cloud-upload-outline', t('inventory.import'), () =>
        go(addresses.import({ kind: 'items' })),
      )}
      {action('cube-outline', t('inventory.delivery.title'), () => setDialog('delivery'))}
      {action('add', t('inventory.addItem'), () => setDialog('item'))}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.inventory')}
      tone="emerald"
      onBack={covered ? closeItem : undefined}
      actions={isOwner && !covered && actions}
    >
      <ListAndDetail
        list={<ItemList onAdd={() => setDialog('item')} />}
        detail={id ? <ItemPane key={id} id={id} onDeleted={closeItem} /> : null}
        onCloseDetail={closeItem}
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
      {dialog === 'delivery' && <DeliveryDialog onClose={closeDialog} />}
    </Screen>
  );
}
