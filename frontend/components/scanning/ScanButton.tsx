import { productCode } from '@optical-shop/domain/barcodes';
import type { Item } from '@optical-shop/domain/items';
import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useLatest } from '../../hooks/useLatest';
import { useKeyScanner } from '../../hooks/useKeyScanner';
import { meaningOf, type Meaning } from '../../services/api/codes';
import { asRefusal } from '../../services/api/refusal';
import { showErrorToast } from '../../services/toasts';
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
  /** For a delivery, which is in a dialog: the camera stays on, and a new item starts without stock. */
  receiving?: boolean;
  ref?: Ref<CodeReader>;
}

type Step = { at: 'camera'; counted: Item[] } | { at: 'unknown' | 'newItem'; code: string };

/** Everything from a code, whether from the camera, a scanner or the keyboard, to what it means. */
export function ScanButton({ onItem, onOrder, activeOnly, receiving, ref }: Props): ReactElement {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [step, setStep] = useState<Step>();
  const close = (): void => setStep(undefined);
  const openCamera = (): void => setStep({ at: 'camera', counted: [] });

  function takeItem(item: Item): void {
    if (activeOnly && !item.active) return showErrorToast(t('scanning.inactive', item));
    setStep((now) =>
      receiving && now?.at === 'camera' ? { ...now, counted: [...now.counted, item] } : undefined,
    );
    if (onItem) onItem(item);
    else navigate(addresses.inventory({ id: item.id }));
  }

  function follow(code: string, meaning: Meaning): void {
    if (meaning.kind === 'item') return takeItem(meaning.item);
    if (meaning.kind === 'unknown') return setStep({ at: 'unknown', code });
    if (receiving) return showErrorToast(t('scanning.ticketNotItem'));
    close();
    if (onOrder) onOrder(meaning.orderId);
    else navigate(addresses.orders({ id: meaning.orderId }));
  }

  // The answer must reach the screen as it is by then, with the lines of any scan in between.
  const latestFollow = useLatest(follow);

  function read(scanned: string): void {
    const code = scanned.trim();
    if (code === '') return;
    meaningOf(code).then(
      (meaning) => latestFollow(code, meaning),
      (failure) => showErrorToast(asRefusal(failure).message, () => read(code)),
    );
  }

  useImperativeHandle(ref, () => ({ read }));
  useKeyScanner(read, receiving ? 1 : 0);

  return (
    <>
      <IconButton
        icon="barcode-outline"
        tone="blue"
        label={t('scanning.title')}
        onPress={openCamera}
        className="h-12 w-12 border border-gray-300 bg-white"
      />
      {step?.at === 'camera' && (
        <ScanDialog
          onCode={read}
          onClose={close}
          footer={receiving && <Button kind="outline" label={t('common.done')} onPress={close} />}
        >
          <LastCounted items={step.counted} />
        </ScanDialog>
      )}
      {step?.at === 'unknown' && (
        <UnknownCodeDialog
          code={step.code}
          onAdd={() => setStep({ ...step, at: 'newItem' })}
          onScanAgain={openCamera}
          onClose={close}
        />
      )}
      {step?.at === 'newItem' && (
        <ItemFormDialog
          barcode={productCode(step.code)}
          withoutStock={receiving}
          onSaved={takeItem}
          onClose={close}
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
