import { useEffect, useRef, type ReactElement } from 'react';
import type { ScrollView } from 'react-native';
import { useOrder } from '../../hooks/orders';
import { OrderDocuments } from '../documents/OrderDocuments';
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
          <OrderHeading order={order} />
          <OrderLines order={order} />
          <AfterFirstPaint>
            {order.prescription && (
              <OrderPrescription values={order.prescription} orderedOn={order.day} />
            )}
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
