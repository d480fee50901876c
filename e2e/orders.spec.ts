import {
  addCustomer,
  addDoctor,
  addOrder,
  addPrescription,
  moveOrder,
} from '../backend/testing/records';
import { addDays } from '../domain/days';
import { counter } from './support/counter';
import { expect, test } from './support/fixtures';
import { expectAccessible, signIn } from './support/pages';
import { todayOf } from './support/people';
import { printedBy } from './support/printing';
import { button, field, heading, shown } from './support/screens';

async function delivered(client, fields = {}) {
  const order = await addOrder(client, fields);
  await moveOrder(client, order, 'ready');
  await moveOrder(client, order, 'delivered');
  return order;
}

test('quick filters, days and search narrow the list, and outlast a reload', async ({
  page,
  owner,
}) => {
  const zoe = await addCustomer(owner, { name: 'Zoë Ødegård', phone: '(202) 555-0143' });
  await moveOrder(owner, await addOrder(owner), 'ready');
  await addOrder(owner, { due_date: addDays(todayOf(owner), -3) });
  await delivered(owner, { customer_id: zoe.id });
  await signIn(page, owner, '/orders');
  const { rows, search, dialog } = counter(page);
  await expect(rows).toHaveText([
    /INV-000002.*days overdue/,
    /INV-000001Not told yetReady.*Balance €198/,
  ]);
  await expectAccessible(page);

  await button(page, 'Not collected (1)').click();
  await expect(rows).toHaveText([/INV-000001/]);
  await button(page, 'Overdue (1)').click();
  await page.reload();
  await expect(rows).toHaveText([/INV-000002/]);

  await search.fill('odegard zoe');
  await button(page, 'Search all orders').click();
  await expect(rows).toHaveText([/INV-000003Delivered/]);
  await search.fill('5550143');
  await expect(page).toHaveURL(/q=5550143/);
  await expect(rows).toHaveText([/INV-000003/]);

  await button(page, 'Filters').click();
  await field(dialog, 'From').fill('2020-01-01');
  await field(dialog, 'To').fill('2020-01-31');
  await button(dialog, 'Apply').click();
  await expect(shown(page, 'No orders match')).toBeVisible();
  await button(page, /^Remove .*2020/).click();
  await expect(rows).toHaveCount(1);
});

test('an address that names a doctor lists their orders of every status', async ({
  page,
  owner,
}) => {
  const doctor = await addDoctor(owner, { name: 'Dr Haddad' });
  await addOrder(owner, { doctor_id: doctor.id });
  await delivered(owner, { doctor_id: doctor.id });
  await addOrder(owner);
  await signIn(page, owner, `/orders?doctor=${doctor.id}`);
  const { rows } = counter(page);
  await expect(rows).toHaveText([/Delivered/, /Pending/]);
  await button(page, 'Remove Dr Haddad').click();
  await expect(rows).toHaveCount(3);
});

test('a ticket typed into the search opens its order, on whichever list it is', async ({
  page,
  owner,
}) => {
  const order = await delivered(owner);
  await signIn(page, owner, '/orders');
  const { search } = counter(page);
  await search.fill(order.order_no);
  await search.press('Enter');
  await expect(heading(page, order.order_no)).toBeVisible();
  await expect(search).toHaveValue('');
});

test('the list pages on, and keeps up with another device', async ({ page, owner }) => {
  const { id: customer_id } = await addCustomer(owner);
  const first = await addOrder(owner, { customer_id });
  for (let more = 0; more < 60; more++) await addOrder(owner, { customer_id });
  await page.clock.install();
  await signIn(page, owner, '/orders');
  const { rows, row } = counter(page);
  await rows.first().hover();

  const newest = await addOrder(owner, { customer_id });
  await expect(async () => {
    await page.clock.fastForward(15_000);
    await expect(row(newest)).toBeInViewport({ timeout: 5000 });
  }).toPass();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(row(first)).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('cancelling asks first, and leaves the deposit as a refund due', async ({ page, owner }) => {
  const order = await addOrder(owner, { advance: { amount: 5000, method: 'cash' } });
  await signIn(page, owner, `/orders?id=${order.id}`);
  const { dialog, confirm, owed } = counter(page);
  await button(page, 'Cancel order').click();
  await expect(dialog).toContainText('A refund of €50.00 will be due.');
  await confirm('Keep order');
  await expect(owed).toHaveText('Balance€148.00');

  await button(page, 'Cancel order').click();
  await confirm('Cancel order');
  await expect(owed).toHaveText('Refund due€50.00');
  await expect(button(page, /^(Mark|Edit|Add payment|Cancel order)/)).toHaveCount(0);
  await button(page, 'Give refund').click();
  await expect(page.getByText(/^It was paid by: \w+ €50\.00$/)).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await page.getByRole('radio', { name: 'Cash' }).click();
  await confirm('Save refund');
  await expect(owed).toHaveText('Balance€0.00');
});

test('an order that another device delivered meanwhile is not cancelled', async ({
  page,
  owner,
  staff,
}) => {
  const order = await addOrder(owner);
  await signIn(page, staff, `/orders?id=${order.id}`);
  await button(page, 'Cancel order').click();
  // While the request is on its way, so that no refresh of the screen can tell it first.
  await page.route('**/status', async (route) => {
    await moveOrder(owner, order, 'ready');
    await moveOrder(owner, order, 'delivered');
    await route.fallback();
  });
  await counter(page).confirm('Cancel order');
  await expect(page.getByRole('alert')).toContainText('the order is delivered');
  await expect(page.getByRole('listitem').last()).toContainText(owner.email);
  await expect(button(page, /^(Cancel order|Record a return)/)).toHaveCount(0);
});

for (const [choice, power] of [
  ['Use the corrected values', /[-−]2\.25/],
  ['Keep the earlier values', /\+2\.25/],
] as const) {
  test(`"Prescription changed" shows until "${choice}"`, async ({ page, owner }) => {
    const customer = await addCustomer(owner);
    const written = await addPrescription(owner, customer, { r_sph: 2.25 });
    const order = await addOrder(owner, { customer_id: customer.id, prescription_id: written.id });
    await owner.ok.patch(`/prescriptions/${written.id}`, { r_sph: -2.25 });
    await signIn(page, owner, `/orders?id=${order.id}`);
    await expect(counter(page).row(order)).toContainText('Prescription changed');
    await expect(shown(page, /^\+2\.25$/)).toBeVisible();
    await expect(shown(page, 'Right SPH: +2.25 → −2.25')).toBeVisible();
    expect((await printedBy(button(page, 'Lab ticket'))).text).toContain('Prescription changed');
    await expectAccessible(page);

    await button(page, choice).click();
    // In this letter case, since the history then says "The prescription changed".
    await expect(shown(page, /Prescription changed/)).toHaveCount(0);
    await expect(shown(page, power)).toBeVisible();
    const { text } = await printedBy(button(page, 'Lab ticket'));
    expect(text).toMatch(power);
    expect(text).not.toContain('Prescription changed');
  });
}

test('"Tell the customer" hands a ready message to the device', async ({ page, owner }) => {
  const customer = await addCustomer(owner, { name: 'Tom & Ana', phone: '(202) 555-0143' });
  const order = await addOrder(owner, { customer_id: customer.id });
  await moveOrder(owner, order, 'ready');
  await signIn(page, owner, `/orders?id=${order.id}`);
  await button(page, 'Tell the customer').click();
  const opened = await page.evaluateHandle(() => {
    const links = [];
    window.open = (link) => void links.push(link);
    return links;
  });
  for (const app of ['SMS', 'WhatsApp', 'Call']) await button(page, app).click();
  const text = encodeURIComponent(
    `Hello Tom & Ana, your order INV-000001 is ready to collect at ${owner.shop.name}. The balance is €198.00.`,
  );
  expect(await opened.jsonValue()).toEqual([
    `sms:+12025550143?body=${text}`,
    `https://wa.me/12025550143?text=${text}`,
    'tel:+12025550143',
  ]);
});

test('offline, an open order stays in view and takes no write', async ({ page, owner }) => {
  const order = await addOrder(owner);
  await signIn(page, owner, `/orders?id=${order.id}`);
  await expect(button(page, 'Mark ready')).toBeEnabled();
  await page.context().setOffline(true);
  await expect(shown(page, 'Connect to save').first()).toBeVisible();
  for (const write of ['Mark ready', 'Add payment', 'Cancel order'])
    await expect(button(page, write)).toBeDisabled();
  await expect(button(page, 'Lab ticket')).toBeEnabled();
});

test.describe('on a phone', () => {
  test.use({ viewport: { width: 390, height: 844 } });

  test('an order covers the list, and Back returns to it', async ({ page, owner }) => {
    const order = await addOrder(owner);
    await signIn(page, owner, '/orders');
    const { row } = counter(page);
    await row(order).click();
    await button(page, 'Mark ready').click();
    await expect(button(page, 'Mark delivered')).toBeVisible();
    await expectAccessible(page);
    await page.goBack();
    await expect(row(order)).toContainText('Ready');
  });
});
