import { foldText } from '@optical-shop/domain/folding';
import { expect, test } from 'vitest';
import { diceFor } from '../testing/dice';
import { addCustomer, addOrder, moveOrder, upload } from '../testing/records';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();

async function everyPage(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.ok.get(`${path}&limit=200&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}

test('short, rare and common searches find the same people as reading every name', async () => {
  const { pick } = diceFor(1, 5000);
  const [owner, neighbour] = [await backend.openShop(), await backend.openShop()];
  const given = ['Seán', 'Zoë', '李', '李小龍', 'Ana_B', '50% Bo', 'Дмитрий', 'सीता'];
  const rows = Array.from(
    { length: 1200 },
    (_, at) => `${pick(given)} Sample ${pick(given)},202 ${5_550_000 + at}`,
  );
  await upload(owner, 'customers', ['Name,Phone', ...rows].join('\n'));
  await addCustomer(neighbour, { name: 'Seán Sample', phone: '202 555 0007' });

  const [renamed, deleted, ...others] = await everyPage(owner, '/customers?');
  await owner.ok.delete(`/customers/${deleted.id}`);
  const people = [await owner.ok.patch(`/customers/${renamed.id}`, { name: 'Quill' }), ...others];
  const orders = [];
  for (const { id } of people.filter((_, at) => at % 30 === 0)) {
    const order = await addOrder(owner, { customer_id: id });
    if (orders.push(order) % 2 === 0) await moveOrder(owner, order, 'cancelled');
  }

  const ids = (records) => records.map(({ id }) => id).sort();
  const words = ['sample', 's', 'zo', 'SEAN', '李', '小龍', '李小龍', 'a_b', '50%', 'мит', 'सीता'];
  const phones = ['555', '5550007', deleted.phone.slice(-7)];
  for (const text of [...words, ...phones, 'zoe 李', 'sean zoe', 'quill', renamed.name, 'zzq']) {
    const found = people.filter(({ name, phone }) =>
      foldText(text)
        .split(' ')
        .every((word) => foldText(`${name} ${phone.replace(' ', '')}`).includes(word)),
    );
    const q = `q=${encodeURIComponent(text)}`;
    expect(ids(await everyPage(owner, `/customers?${q}`)), text).toEqual(ids(found));
    for (const [half, segment] of ['pending', 'cancelled'].entries()) {
      const theirs = orders.filter(
        ({ customer_id }, at) => at % 2 === half && ids(found).includes(customer_id),
      );
      const listed = await everyPage(owner, `/orders?segment=${segment}&${q}`);
      expect(ids(listed), `${text}, ${segment}`).toEqual(ids(theirs));
    }
  }
});
