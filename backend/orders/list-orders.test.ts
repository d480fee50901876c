import { expect, test } from 'vitest';
import { addCustomer, addDoctor, addOrder, moveOrder } from '../testing/records';
import { backendForSuite, setClock } from '../testing/suite';

const backend = backendForSuite();

async function numbersIn(client, query) {
  const { items } = await client.ok.get(`/orders?${new URLSearchParams(query)}`);
  return items.map(({ order_no }) => Number(order_no.slice(-6)));
}

test('segments, quick filters and their counts', async () => {
  setClock('2027-03-10T12:00:00Z');
  const owner = await backend.openShop();
  const doctor = await addDoctor(owner);
  await addOrder(owner, { due_date: '2027-03-09' });
  await moveOrder(
    owner.ok,
    await addOrder(owner, { due_date: '2027-03-10', doctor_id: doctor.id }),
    'ready',
  );
  await addOrder(owner, { due_date: '2027-03-09', deliver_now: true, doctor_id: doctor.id });
  await moveOrder(owner.ok, await addOrder(owner, { due_date: '2027-03-10' }), 'cancelled');

  for (const [query, numbers] of [
    [{}, [4, 3, 2, 1]],
    [{ segment: 'pending' }, [2, 1]],
    [{ segment: 'completed' }, [3]],
    [{ segment: 'cancelled' }, [4]],
    [{ ready: 'true' }, [2]],
    [{ due: 'today' }, [2]],
    [{ due: 'overdue' }, [1]],
    [{ doctor_id: doctor.id }, [3, 2]],
  ]) {
    expect(await numbersIn(owner, query), JSON.stringify(query)).toEqual(numbers);
  }
  expect(await owner.ok.get('/orders/counts')).toEqual({
    ...{ to_send: 0, at_lab: 0, late: 0, untold: 1 },
    pending: 2,
    completed: 1,
    cancelled: 1,
    ready: 1,
    due_today: 1,
    overdue: 1,
  });
  expect(await numbersIn(await backend.openShop(), { doctor_id: doctor.id })).toEqual([]);
});

test('an order at 23:30 on the day the clocks change is on that day', async () => {
  setClock('2026-11-02T04:30:00Z');
  const owner = await backend.openShop({ time_zone: 'America/New_York' });
  await addOrder(owner);
  expect(await numbersIn(owner, { from: '2026-11-01', to: '2026-11-01' })).toEqual([1]);
  expect(await numbersIn(owner, { from: '2026-11-02' })).toEqual([]);
  expect((await owner.get('/orders?from=2026-11-02&to=2026-11-01')).body.fields).toHaveProperty(
    'to',
  );
});

test('search by number, name or phone digits', async () => {
  const owner = await backend.openShop({ invoice_prefix: 'A2021/', next_invoice_no: 11 });
  const holder = await addCustomer(owner, { name: 'Søren Müller', phone: '(202) 555-0112' });
  const child = await owner.ok.post('/customers', { name: 'Ida Müller', contact_id: holder.id });
  await addOrder(owner, { customer_id: holder.id });
  await addOrder(owner, {
    customer_id: (await addCustomer(owner, { name: 'Ann Lee', phone: '202 777 0199' })).id,
  });
  expect((await addOrder(owner, { customer_id: child.id })).customer_phone).toBe(holder.phone);

  for (const segment of ['', 'pending']) {
    for (const [q, numbers] of [
      ['12', [12]],
      ['000012', [12]],
      ['a2021/000012', [12]],
      ['A2021 12', [12]],
      ['muller soren', [11]],
      ['555-0112', [13, 11]],
      ['777', [12]],
      ['%', []],
      ['nobody', []],
    ]) {
      expect(await numbersIn(owner, { q, segment }), q).toEqual(numbers);
    }
  }
  expect(await numbersIn(owner, { order_no: 'A2021/000013' })).toEqual([13]);
  expect(await numbersIn(owner, { order_no: '13' })).toEqual([]);
});

test('pages neither skip nor repeat while orders arrive', async () => {
  const owner = await backend.openShop();
  for (let count = 0; count < 5; count++) await addOrder(owner);
  const seen = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.ok.get(`/orders?limit=2&cursor=${cursor}`);
    seen.push(...page.items.map(({ order_no }) => order_no.at(-1)));
    cursor = page.next_cursor;
    await addOrder(owner);
  }
  expect(seen.join('')).toBe('54321');
  expect((await owner.get('/orders?cursor=forged')).status).toBe(422);
});
