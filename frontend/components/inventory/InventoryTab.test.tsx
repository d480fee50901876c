import { fireEvent, screen } from '@testing-library/react-native';
import { addItem, stockOf } from '../../../backend/testing/records';
import { backend, network, openApp } from '../../testing/app';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('stock is taken away by touch alone, once, though the reply is lost', async () => {
  const owner = await backend.openShop();
  const item = await addItem(owner, { name: 'Aviator', quantity: 5 });
  await openApp(`/inventory?id=${item.id}`, { as: owner });
  await press('Adjust stock');
  fireEvent.changeText(screen.getByLabelText('Change in quantity'), '2');
  await press('Switch plus and minus: Change in quantity');
  network.loseReplyTo = /^POST \/stock-movements$/;
  await press('Save');
  await press('Retry');
  expect(await screen.findByText('Aviator: 3 in stock')).toBeOnTheScreen();
  expect(await stockOf(owner, item)).toBe(3);
});
