import { expect, test } from 'vitest';
import { addDoctor, addOrder } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

test('a statement keeps the spaces in an order’s number and the decimals of its rate', async () => {
  const owner = await backend.openShop({ invoice_prefix: 'A  1, "b" -' });
  const doctor = await addDoctor(owner, { commission_pct: 12.34 });
  const { id, order_no, day, total } = await addOrder(owner, { doctor_id: doctor.id });
  expect(order_no).toContain('A  1, "b" -');
  const { rows } = await owner.ok.get(`/reports/doctors/${doctor.id}?from=${day}&to=${day}`);
  expect(rows).toEqual([
    { kind: 'order', order_id: id, order_no, day, amount: total, commission_pct: 12.34 },
  ]);
});
