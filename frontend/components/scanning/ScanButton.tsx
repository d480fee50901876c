import { productCode } from '@optical-shop/domain/barcodes';
import type { Item } from '@optical-shop/domain/items';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useCodeReader } from '../../hooks/useCodeReader';
import { useKeyScanner } from '../../hooks/useKeyScanner';
import { addresses } from '../../utils/addresses';
import { ItemFormDialog } from '../inventory/ItemFormDialog';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ScanDialog } from './ScanDialog';
import { UnknownCodeDialog } from './UnknownCodeDialog';

export interface CodeReader {
  /** Treats text as a scanned code, such as one that a scanner typed into a search. */
  read: (code: string) => void;
}

interface Props {
  /** By default the item opens in Inventory. */
  onItem?: (item: Item) => void;
  /** By default the ticket's order opens in Orders. */
  onOrder?: (orderId: string) => void;
  /** Turns down an inactive item, which cannot be sold. */
  activeOnly?: boolean;
  /** For a delivery or a count: the camera stays on, and a new item starts without stock. */
  receiving?: boolean;
  /** A dialog over the screen takes scans too, as the order's sheet does. */
  underDialog?: boolean;
  ref?: Ref<CodeReader>;
}

type Step = { at: 'camera' } | { at: 'newItem'; code: string };

/** Everything from a code, whether from the camera, a scanner or the keyboard, to what it means. */
export function ScanButton(props: Props): ReactElement {
  const { onItem, onOrder, activeOnly, receiving, underDialog, ref } = props;
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [step, setStep] = useState<Step>();
  const [counted, setCounted] = useState<Item[]>([]);
  const close = (): void => setStep(undefined);
  const { read, misses, dismiss } = useCodeReader({ onItem: takeItem, onOrder: takeOrder });
  const showsMisses = misses.length > 0 && step?.at !== 'newItem';

  function takeItem(item: Item): string | void {
    if (activeOnly && !item.active) return t('scanning.inactive', item);
    if (!receiving) setStep((now) => (now?.at === 'camera' ? undefined : now));
    // Where items are collected, a later scan must not hide that an earlier one was not taken.
    if (!activeOnly && !receiving) dismiss();
    if (showsMisses || (receiving && step)) setCounted((items) => [...items, item]);
    if (onItem) onItem(item);
    else navigate(addresses.inventory({ id: item.id }));
  }

  function takeOrder(orderId: string): string | void {
    if (receiving) return t('scanning.ticketNotItem');
    closeAll();
    if (onOrder) onOrder(orderId);
    else navigate(addresses.orders({ id: orderId }));
  }

  function closeAll(): void {
    close();
    dismiss();
    setCounted([]);
  }

  function openCamera(): void {
    closeAll();
    setStep({ at: 'camera' });
  }

  useImperativeHandle(ref, () => ({ read }));
  const showsCamera = step?.at === 'camera' && !showsMisses;
  useKeyScanner(read, [underDialog, showsCamera || showsMisses].filter(Boolean).length);

  return (
    <>
      <IconButton
        icon="barcode-outline"
        tone="blue"
        label={t('scanning.title')}
        onPress={openCamera}
        className="h-12 w-12 border border-gray-300 bg-white"
      />
      {showsCamera && (
        <ScanDialog
          onCode={read}
          onClose={closeAll}
          footer={
            receiving && <Button kind="outline" label={t('common.done')} onPress={closeAll} />
          }
        >
          <LastCounted items={counted} />
        </ScanDialog>
      )}
      {showsMisses && (
        <UnknownCodeDialog
          misses={misses}
          onAdd={(code) => setStep({ at: 'newItem', code })}
          onScanAgain={openCamera}
          onClose={closeAll}
        >
          <LastCounted items={counted} />
        </UnknownCodeDialog>
      )}
      {step?.at === 'newItem' && (
        <ItemFormDialog
          barcode={productCode(step.code)}
          withoutStock={receiving}
          onSaved={(item) => void takeItem(item)}
          onClose={() => {
            dismiss(step.code);
            close();
          }}
        />
      )}
    </>
  );
}

/** The tally shows that a second box of the same item was seen. */
function LastCounted({ items }: { items: Item[] }): ReactElement | null {
  const { t } = useTranslation();
  const last = items.at(-1);
  if (!last) return null;
  const times = items.filter(({ id }) => id === last.id).length;
  return <Notice tone="emerald" message={t('scanning.counted', { name: last.name, times })} />;
}
