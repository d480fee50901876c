import { idParams } from '@optical-shop/domain/fields';
import {
  newPrescriptionSchema,
  prescriptionChangeSchema,
} from '@optical-shop/domain/prescription-entry';
import {
  prescriptionPageSchema,
  prescriptionQuery,
  prescriptionSchema,
} from '@optical-shop/domain/prescriptions';
import { shopRoute, type Route } from '../http/route';
import { listPrescriptions } from './read-prescriptions';
import { correctPrescription, createPrescription, deletePrescription } from './write-prescriptions';

const ofCustomer = {
  url: '/customers/:id/prescriptions',
  access: 'member',
  params: idParams,
} as const;
const onePrescription = { ...ofCustomer, url: '/prescriptions/:id' };

export const prescriptionRoutes: Route[] = [
  shopRoute({
    ...ofCustomer,
    method: 'GET',
    summary: 'List a customer’s prescriptions of one kind, newest first',
    query: prescriptionQuery,
    answer: prescriptionPageSchema,
    run: (scope, { params, query }) => listPrescriptions(scope, params.id, query),
  }),
  shopRoute({
    ...ofCustomer,
    method: 'POST',
    summary: 'Record a prescription',
    body: newPrescriptionSchema,
    answer: prescriptionSchema,
    run: (scope, { params, body }) => createPrescription(scope, params.id, body),
  }),
  shopRoute({
    ...onePrescription,
    method: 'PATCH',
    summary: 'Correct a prescription, and flag the open orders that hold the old values',
    body: prescriptionChangeSchema,
    answer: prescriptionSchema,
    run: (scope, { params, body }) => correctPrescription(scope, params.id, body),
  }),
  shopRoute({
    ...onePrescription,
    method: 'DELETE',
    summary: 'Delete a prescription that no order uses',
    run: (scope, { params }) => deletePrescription(scope, params.id),
  }),
];
