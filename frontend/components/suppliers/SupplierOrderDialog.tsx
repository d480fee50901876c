import { say } from '@optical-shop/domain/messages';
import { sumOf } from '@optical-shop/domain/money';
import type { ReorderGroup } from '@optical-shop/domain/suppliers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { useNavigate } from '../../hooks/navigation';
import { useOrderGoods, useSuppliers } from '../../hooks/suppliers';
import { useShopFormat } from '../../hooks/useShopFormat';
import { showErrorToast } from '../../services/toasts';
import { addresses } from '../../utils/addresses';
import { linesToSend, unitsOf, unreadLine, type GoodsLine } from '../../utils/goods-lines';
import { GoodsLines } from '../inventory/GoodsLines';
import { Box } from '../ui/Box';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { EmptyState } from '../ui/EmptyState';
import { SaveButton } from '../ui/SaveButton';
import { SelectField } from '../ui/SelectField';
import { TextField } from '../ui/TextField';
import { SupplierDialog } from './SupplierDialog';

interface Props {
  /** What the order starts from. */
  group?: ReorderGroup;
  onClose: () => void;
}

function suggestedLines(group: ReorderGroup | undefined): GoodsLine[] {
  const lines = group?.lines ?? [];
  return lines.map(({ item, suggested }) => ({ item, qty: suggested, unit_cost: item.cost ?? 0 }));
}

export function SupplierOrderDialog({ group, onClose }: Props): ReactElement {
  const { t, language } = useTranslation();
  const { money } = useShopFormat();
  const navigate = useNavigate();
  const suppliers = useSuppliers().data ?? [];
  const [supplier_id, setSupplierId] = useState(group?.supplier?.id ?? '');
  const [initial] = useState(() => suggestedLines(group));
  const [lines, setLines] = useState(initial);
  const [note, setNote] = useState('');
  const [adding, setAdding] = useState(false);
  const [tried, setTried] = useState(false);
  const save = useOrderGoods({
    onAlreadySaved: onClose,
    onDone({ id }) {
      onClose();
      navigate(addresses.supplierOrder({ id }));
    },
  });
  const [count, unread] = [unitsOf(lines), unreadLine(lines)];
  const total = sumOf(lines.map(({ item, qty, unit_cost }) => qty * (unit_cost ?? item.cost ?? 0)));

  function submit(): void {
    setTried(true);
    if (unread) showErrorToast(t('supplies.lines.unread', { name: unread.item.name }));
    else if (!supplier_id)
      showErrorToast(
        t(suppliers.length > 0 ? 'supplies.reorder.choose' : 'supplies.order.supplierFirst'),
      );
    else save.run({ supplier_id, note, lines: linesToSend(lines) });
  }

  return (
    <Dialog
      wide
      title={t('supplies.order.new')}
      dirty={lines !== initial || note !== ''}
      onClose={onClose}
      footer={
        <SaveButton
          tone="emerald"
          label={
            count > 0 && !unread
              ? t('supplies.order.save', { count, total: money(total) })
              : undefined
          }
          disabled={count === 0}
          busy={save.pending}
          onPress={submit}
        />
      }
    >
      <Box className="flex-row flex-wrap items-end gap-2">
        {suppliers.length > 0 && (
          <SelectField
            className="min-w-[180px] flex-1"
            label={t('supplies.supplier')}
            value={supplier_id}
            options={suppliers.map(({ id, name }) => ({ value: id, label: name }))}
            error={tried && !supplier_id ? say(language, 'required') : undefined}
            onChange={setSupplierId}
          />
        )}
        <Button
          kind="outline"
          icon="add"
          label={t('supplies.suppliers.add')}
          onPress={() => setAdding(true)}
        />
      </Box>
      <GoodsLines
        purpose="order"
        lines={lines}
        onChange={setLines}
        costOf={({ cost }) => cost}
        detailOf={({ item }) => `${item.sku} · ${t('inventory.inStock', item)}`}
        warningOf={({ item }) => (item.active ? undefined : t('inventory.inactive'))}
        empty={
          <EmptyState
            icon="cart-outline"
            title={t('supplies.lines.emptyTitle')}
            hint={t('supplies.lines.empty')}
          />
        }
      />
      <TextField label={t('supplies.order.note')} value={note} onChange={setNote} maxLength={500} />
      {adding && (
        <SupplierDialog onSaved={({ id }) => setSupplierId(id)} onClose={() => setAdding(false)} />
      )}
    </Dialog>
  );
}
