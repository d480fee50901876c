import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useOrder } from '../../hooks/orders';
import { OrderDocuments } from '../documents/OrderDocuments';
import { PairCard } from '../pairs/PairCard';
import { OrderMoney } from '../payments/OrderMoney';
import { Page } from '../shared/Page';
import { AfterFirstPaint } from '../ui/AfterFirstPaint';
import { Loaded } from '../ui/Loaded';
import { MoreActions } from './MoreActions';
import { OrderHeading } from './OrderHeading';
import { OrderLines } from './OrderLines';
import { OrderPrescription } from './OrderPrescription';
import { OrderTimeline } from './OrderTimeline';
import { PrescriptionChanged } from './PrescriptionChanged';
import { ChangedSinceReady, isChangedSinceReady } from './UndoStatus';
import { WorkDetails } from './WorkDetails';

export function OrderDetail({ id }: { id: string }): ReactElement {
  const query = useOrder(id);
  const page = useRef<ScrollView>(null);
  // Cancelling and returning are at the foot of the page, and the refund that they leave is at its top.
  const refundDue = query.data?.refund_due;
  useEffect(() => {
    if (refundDue) page.current?.scrollTo({ y: 0, animated: false });
  }, [refundDue]);
  return (
    <Loaded query={query}>
      {(order) => (
        <Page ref={page}>
          {order.prescription_changed && <PrescriptionChanged order={order} />}
          {isChangedSinceReady(order) && <ChangedSinceReady order={order} />}
          <OrderHeading order={order} />
          {order.pairs.map((pair) => (
            <PairCard key={pair.id} order={order} pair={pair} />
          ))}
          {order.pairs.length === 0 && <OrderLines order={order} />}
          <AfterFirstPaint>
            {[order.prescription, order.contact_prescription].map(
              (values) =>
                values && (
                  <OrderPrescription key={values.kind} values={values} orderedOn={order.day} />
                ),
            )}
            {order.pairs.length > 0 && <OrderLines order={order} />}
            <OrderDocuments order={order} />
            <OrderMoney order={order} />
            <WorkDetails order={order} />
            <OrderTimeline order={order} />
            <MoreActions order={order} />
          </AfterFirstPaint>
        </Page>
      )}
    </Loaded>
  );
}
