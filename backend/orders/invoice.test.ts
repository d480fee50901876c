import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { addCustomer, addOrder, addPrescription, editOrder, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();

async function invoiceRows(owner, order) {
  const body = await owner.ok.get(`/orders/${order.id}/invoice.csv`);
  return parse(body, { bom: true }).map((row) => row.filter(Boolean).join('|'));
}

test('the invoice as CSV holds the shop, the lines, the money and the prescription', async () => {
  const owner = await backend.openShop({ tax_id: 'X123' });
  const customer = await addCustomer(owner, { name: '=1+1' });
  const powers = { r_sph: -1.25, l_sph: 2.5, l_cyl: -0.5, l_axis: 5 };
  const order = await addOrder(owner, {
    customer_id: customer.id,
    prescription_id: (await addPrescription(owner, customer, powers)).id,
    lines: [{ description: 'Étui, "rojo"', qty: 2, unit_price: 9000 }],
    advance: { amount: 5000, method: 'card' },
  });
  const { body, headers } = await owner.get(`/orders/${order.id}/invoice.csv`);
  expect(headers['content-disposition']).toContain('Invoice-INV-000001.csv');
  expect(body[0]).toBe('\ufeff');
  expect(await invoiceRows(owner, order)).toEqual(
    expect.arrayContaining([
      'Tax ID|X123',
      "Customer|'=1+1",
      'Étui, "rojo"|2|90.00|180.00',
      'Tax 10%|18.00',
      'Total|198.00',
      `${order.day}|Payment|Card|50.00`,
      'Balance due|148.00',
      'Right|-1.25',
      'Left|+2.50|-0.50|005',
    ]),
  );
});

test('the reason for a return stays in the shop, and a refund is money going out', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, { advance: { amount: 19800, method: 'card' } });
  for (const to of ['ready', 'delivered']) await moveOrder(owner, order, to);
  const lines = order.lines.map(({ id, qty }) => ({ line_id: id, qty }));
  await owner.ok.post(`/orders/${order.id}/returns`, { lines, restock: true, reason: 'Awkward' });
  await owner.ok.post(`/orders/${order.id}/refunds`, {
    amount: 9800,
    method: 'cash',
    note: 'Rude',
  });
  const rows = await invoiceRows(owner, order);
  expect(rows.join()).not.toMatch(/Awkward|Rude/);
  expect(rows).toEqual(
    expect.arrayContaining([
      `${order.day}|Refund|Cash|-98.00`,
      'Refunded|-98.00',
      'Refund due|100.00',
    ]),
  );
});

test('after its day an invoice stays as issued, and its notes lead to the present total', async () => {
  setClock('2026-12-15T12:00:00Z');
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  setClock('2027-01-05T12:00:00Z');
  await editOrder(owner.ok, order, {
    lines: [{ description: 'Thinner', qty: 1, unit_price: 20000 }],
  });
  const edited = (await invoiceRows(owner, order)).join(' ');
  expect(edited).toContain('Lenses|1|180.00|180.00');
  expect(edited).toContain('Total|198.00');
  expect(edited).toContain(
    '2027-01-05|Debit note CN-000001|Order changed|22.00  Present total|220.00',
  );

  await moveOrder(owner.ok, order, 'cancelled');
  expect((await invoiceRows(owner, order)).join(' ')).toContain(
    'Credit note CN-000002|Order cancelled|-220.00  Present total|0.00 Balance due|0.00',
  );
});

test('a cancelled order’s CSV adds up to the refund due, as its PDF does', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
  await moveOrder(owner, order, 'cancelled');
  const rows = await invoiceRows(owner, order);
  expect(rows).toContain('This order was cancelled.');
  expect(rows.join(' ')).toContain(
    'Total|198.00 Cancelled|-198.00 Present total|0.00 Paid|50.00 Refund due|50.00',
  );
});
