import {
  doctorChangeSchema,
  doctorListQuery,
  doctorPageSchema,
  doctorSchema,
  earningsSchema,
  newDoctorSchema,
} from '@optical-shop/domain/doctors';
import { idParams } from '@optical-shop/domain/fields';
import { backdateCommission } from '../books/backdate-commission';
import { shopRoute, type Route } from '../http/route';
import { doctorFigures } from '../reports/doctors';
import {
  changeDoctor,
  createDoctor,
  deleteDoctor,
  listDoctors,
  listNamesakes,
  readDoctor,
} from './doctors';

const oneDoctor = { url: '/doctors/:id', access: 'member', params: idParams } as const;

export const doctorRoutes: Route[] = [
  shopRoute({
    method: 'GET',
    url: '/doctors',
    summary: 'List or search doctors, from A to Z',
    access: 'member',
    query: doctorListQuery,
    answer: doctorPageSchema,
    run: (scope, { query }) => listDoctors(scope, query),
  }),
  shopRoute({
    method: 'POST',
    url: '/doctors',
    summary: 'Add a doctor',
    access: 'member',
    body: newDoctorSchema,
    answer: doctorSchema,
    run: (scope, { body }) => createDoctor(scope, body),
  }),
  shopRoute({
    method: 'GET',
    url: '/doctors/namesakes',
    summary: 'Up to five doctors who have this name, with whatever title',
    access: 'member',
    query: newDoctorSchema.pick({ name: true }),
    answer: doctorPageSchema,
    run: (scope, { query }) => listNamesakes(scope, query.name),
  }),
  shopRoute({
    ...oneDoctor,
    method: 'GET',
    summary: 'Read a doctor',
    answer: doctorSchema,
    run: (scope, { params }) => readDoctor(scope, params.id),
  }),
  shopRoute({
    ...oneDoctor,
    method: 'PATCH',
    summary: 'Change or deactivate a doctor; the owner may apply the commission to past orders',
    body: doctorChangeSchema,
    answer: doctorSchema,
    async run(scope, { params, body, dependencies, afterCommit }) {
      const doctor = await changeDoctor(scope, params.id, body);
      const from = body.commission_from;
      if (from) afterCommit(() => backdateCommission(dependencies.database, scope, doctor, from));
      return doctor;
    },
  }),
  shopRoute({
    ...oneDoctor,
    method: 'DELETE',
    summary: 'Delete a doctor who has referred no order',
    run: (scope, { params }) => deleteDoctor(scope, params.id),
  }),
  shopRoute({
    method: 'GET',
    url: '/doctors/:id/earnings',
    summary: 'Add up a doctor’s referred orders, revenue, and commission earned, paid and owed',
    access: 'owner',
    params: idParams,
    answer: earningsSchema,
    snapshot: true,
    run: async (scope, { params }) => {
      const { id } = await readDoctor(scope, params.id);
      return doctorFigures(scope, id);
    },
  }),
];
