import { unitsByItem } from '@optical-shop/domain/items';
import { type ReactElement, type RefObject } from 'react';
import type { TextInput } from 'react-native';
import { useLatest } from '../../hooks/useLatest';
import { useSteady } from '../../hooks/useSteady';
import type { Sellable } from '../../utils/draft/lines';
import { slotOf } from '../../utils/draft/prescriptions';
import { CustomerCard } from './CustomerCard';
import { useOpenEditor } from './editor-context';
import { GoodsPicker } from './GoodsPicker';
import { requestFor } from './scroll-requests';
import { ScrollTarget } from './ScrollTarget';

export const PARTY_FIELDS = [
  'customer_id',
  'prescription_id',
  'contact_prescription_id',
  'doctor_id',
];

interface Props {
  goodsSearch: RefObject<TextInput | null>;
  underSheet: boolean;
  onCustomer: () => void;
  /** A service was added whose price has yet to be typed. */
  onUnpriced: () => void;
}

/** Whom the order is for, and what can go on it. */
export function CustomerAndGoods({
  goodsSearch,
  underSheet,
  onCustomer,
  onUnpriced,
}: Props): ReactElement {
  const { draft, faults, scrollRequest, change, add } = useOpenEditor();
  const addGoods = useLatest((goods: Sellable) => {
    add(goods);
    if (goods.unit_price === null) onUnpriced();
  });

  // Typing a price must not draw the item list again.
  const units = useSteady(unitsByItem(draft.lines));
  const held = useSteady(unitsByItem(draft.editing?.lines ?? []));
  const glasses = useSteady({ ...slotOf(draft, 'glasses'), fault: faults.prescription_id });
  const contacts = useSteady({
    ...slotOf(draft, 'contact_lenses'),
    fault: faults.contact_prescription_id,
  });

  return (
    <>
      <ScrollTarget request={requestFor(scrollRequest, ...PARTY_FIELDS)}>
        <CustomerCard
          customer={draft.customer}
          isWalkIn={draft.walk_in}
          payer={draft.payer}
          glasses={glasses}
          contacts={contacts}
          doctor={draft.doctor}
          doctorSearch={draft.doctor_search}
          doctorFault={faults.doctor_id}
          editing={draft.editing}
          fixed={Boolean(draft.editing ?? draft.remake ?? draft.quote)}
          fault={faults.customer_id}
          change={change}
          onChosen={onCustomer}
        />
      </ScrollTarget>
      <GoodsPicker
        searchRef={goodsSearch}
        underSheet={underSheet}
        units={units}
        held={held}
        onAdd={addGoods}
      />
    </>
  );
}
