import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { addOrder } from '../../../backend/testing/records';
import { backend, openScreen } from '../../testing/app';
import { OrderDocuments } from './OrderDocuments';

test('a device shares the invoice as a PDF, and prints the lab ticket', async () => {
  const owner = await backend.openShop({ paper: '80mm', country: 'US' });
  const order = await addOrder(owner);
  await openScreen(() => <OrderDocuments order={order} />, { as: owner });

  fireEvent.press(await screen.findByRole('button', { name: 'Invoice PDF' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  expect(jest.mocked(printToFileAsync).mock.lastCall[0].html).toContain('€198.00');
  expect(jest.mocked(shareAsync).mock.lastCall[1]).toMatchObject({ mimeType: 'application/pdf' });

  expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({ width: 227, height: 842 });

  fireEvent.press(screen.getByRole('button', { name: 'Invoice on Letter' }));
  await waitFor(() => expect(shareAsync).toHaveBeenCalledTimes(2));
  expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({ width: 612, height: 792 });

  fireEvent.press(screen.getByRole('button', { name: 'Lab ticket' }));
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(jest.mocked(printAsync).mock.lastCall[0].html).toMatch(/INV-000001.*<svg/s);
});
