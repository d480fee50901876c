import { fireEvent, screen } from '@testing-library/react-native';
import { addOrder, moveOrder } from '../../../backend/testing/records';
import { backend, openApp } from '../../testing/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('on a phone, an order is opened, made ready, paid and delivered', async () => {
  const owner = await backend.openShop();
  const order = await addOrder(owner);
  await openApp('/orders', { as: owner });
  await press(/INV-000001/);
  await press('Mark ready');
  await press('Mark delivered');
  await press('Take €198.00 first');
  await press('Save payment and deliver');
  await screen.findByRole('button', { name: 'Record a return' });
  expect(await owner.ok.get(`/orders/${order.id}`)).toMatchObject({
    status: 'delivered',
    balance: 0,
  });
});

test('a return needs a line, and previews what it credits', async () => {
  const owner = await backend.openShop();
  const lines = [{ description: 'Drops', qty: 3, unit_price: 1000 }];
  const order = await addOrder(owner, { lines, advance: { amount: 3300, method: 'cash' } });
  await moveOrder(owner, order, 'ready');
  await moveOrder(owner, order, 'delivered');
  await openApp(`/orders?id=${order.id}`, { as: owner, on: 'tablet' });
  await press('Record a return');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Bought too many');
  await press('Save return');
  await screen.findByText('Choose how many of each line came back.');
  await press('One more: Drops');
  expect(await screen.findAllByText('€11.00')).toHaveLength(2);
  await press('Save return');
  await screen.findByRole('button', { name: 'Give refund' });
  expect(screen.getByTestId('order-owed')).toHaveTextContent('Refund due€11.00');
});
