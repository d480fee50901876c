import { expect, test } from 'vitest';
import { runTickets } from '../cli/tickets';
import { backendForSuite } from '../testing/suite';

const backend = backendForSuite();
const command = (request = {}) => runTickets(backend.database, request);
const ask = (member, fields) =>
  member.ok.post('/support-tickets', { subject: 'Printing', message: 'It is blank.', ...fields });

test('an owner sees the shop’s tickets, newest first, and staff their own', async () => {
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  const first = await ask(owner, { app_info: { app_version: '1.0.0', tablet: true } });
  const second = await ask(staff);
  await ask(await backend.openShop());

  expect(first).toMatchObject({
    status: 'open',
    reply: null,
    app_info: { app_version: '1.0.0', tablet: true },
  });
  const page = await owner.ok.get('/support-tickets?limit=1');
  expect(page.items).toEqual([second]);
  expect((await owner.ok.get(`/support-tickets?cursor=${page.next_cursor}`)).items).toEqual([
    first,
  ]);
  expect((await staff.ok.get('/support-tickets')).items).toEqual([second]);
});

test('the command lists, answers and closes a ticket', async () => {
  const owner = await backend.openShop();
  const id = (await ask(owner, { app_info: { platform: 'web' } })).id.slice(-8);
  const shown = async () => (await owner.ok.get('/support-tickets')).items[0];
  expect(await command()).toContain(`${id}  open  Printing\n  From ${owner.email} of Test Optics`);

  expect(await command({ id, reply: 'Try again.' })).toContain(
    'On platform web\n  > It is blank.\n  Reply: Try again.',
  );
  expect(await shown()).toMatchObject({ status: 'answered', reply: 'Try again.' });
  await command({ id, close: true });
  expect(await shown()).toMatchObject({ status: 'closed', reply: 'Try again.' });
  expect(await command()).not.toContain(id);
  expect(await command({ all: true })).toContain(`${id}  closed`);
});

test('the command says what is wrong with a request', async () => {
  const { id } = await ask(await backend.openShop());
  await expect(command({ close: true })).rejects.toThrow('Name the ticket');
  await expect(command({ id: '________', close: true })).rejects.toThrow('There is no ticket');
  await expect(command({ id, reply: ' ' })).rejects.toThrow('1 to 5000 characters');
});

test('what people typed sends no command to the terminal', async () => {
  const { id } = await ask(await backend.openShop(), {
    subject: 'A\u001b[2J\nB',
    message: 'C\rD\nE',
  });
  const lines = (await command({ id })).split('\n');
  expect([lines[0].slice(8), ...lines.slice(2)]).toEqual(['  open  A [2J B', '  > C D', '  > E']);
});
