import type { ReactElement } from 'react';
import { useOrder } from '../../hooks/orders';
import { useWide } from '../../hooks/useWide';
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
  // The ticket and the invoice are wanted right after saving, so they come first where there is room.
  const wide = useWide();
  return (
    <Loaded query={useOrder(id)}>
      {(order) => (
        <Page>
          {order.prescription_changed && <PrescriptionChanged order={order} />}
          <OrderHeading order={order} />
          {wide && <OrderDocuments order={order} />}
          <OrderLines order={order} />
          <AfterFirstPaint>
            <OrderMoney order={order} />
            {!wide && <OrderDocuments order={order} />}
            {order.prescription && (
              <OrderPrescription values={order.prescription} orderedOn={order.day} />
            )}
            <WorkDetails order={order} />
            <OrderTimeline order={order} />
            <MoreActions order={order} />
          </AfterFirstPaint>
        </Page>
      )}
    </Loaded>
  );
}
