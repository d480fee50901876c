import type { ReactElement } from 'react';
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
  return (
    <Loaded query={useOrder(id)}>
      {(order) => (
        <Page>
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
