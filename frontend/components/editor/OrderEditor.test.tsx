import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addCustomer, addItem, stockOf } from '../../../backend/testing/records';
import { backend, currentAddress, openApp, setOnline } from '../../testing/app';

async function draftOneFrame(on) {
  const owner = await backend.openShop();
  await addCustomer(owner, { name: 'Ana Ruiz' });
  const item = await addItem(owner, { name: 'Aviator', price: 10000, quantity: 5 });
  await openApp('/order-editor', { as: owner, on });
  fireEvent.changeText(await screen.findByLabelText('Customer name or phone'), 'ana');
  fireEvent.press(await screen.findByText('Ana Ruiz'));
  fireEvent.changeText(screen.getByLabelText('Search items or type a service'), 'avi');
  fireEvent.press(await screen.findByText('Aviator'));
  if (on === 'phone') fireEvent.press(screen.getByLabelText(/^Review order: 1 unit/));
  return { owner, item };
}

test.each(['tablet', 'phone'])(
  'two frames at 100, less 20, with 10%% tax make a pending order of 198 on a %s',
  async (on) => {
    const { owner, item } = await draftOneFrame(on);
    fireEvent.press(screen.getByLabelText('One more: Quantity of Aviator'));
    fireEvent.changeText(screen.getByLabelText('Discount'), '20');
    expect(screen.getByTestId('editor-total')).toHaveTextContent('Total€198.00');

    fireEvent.press(screen.getByLabelText('Save order'));
    await waitFor(() => expect(currentAddress()).toMatch(/^\/orders\?id=/));
    expect((await owner.ok.get('/orders')).items).toMatchObject([
      { total: 19800, status: 'pending' },
    ]);
    expect(await stockOf(owner, item)).toBe(3);
  },
);

test('offline, the draft can be changed but not saved', async () => {
  await draftOneFrame('tablet');
  setOnline(false);
  fireEvent.changeText(screen.getByLabelText('Price of Aviator'), '50');
  expect(screen.getByTestId('editor-total')).toHaveTextContent('Total€55.00');
  expect(screen.getByLabelText('Save order')).toBeDisabled();
  expect(screen.getByText('Connect to save')).toBeOnTheScreen();
});
