import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { addItem } from '../../../backend/testing/records';
import { backend, network, openApp } from '../../testing/app';

async function scanInEditor({ granted }) {
  jest.mocked(useCameraPermissions).mockReturnValue([null, async () => ({ granted })]);
  const owner = await backend.openShop();
  const item = await addItem(owner, { name: 'Saline', barcode: '036000291452' });
  await openApp('/order-editor', { as: owner, on: 'tablet' });
  fireEvent.press(await screen.findByRole('button', { name: 'Scan a barcode' }));
  return { owner, item };
}

async function typeCode(code) {
  await screen.findByText(/Type the code instead/);
  fireEvent.changeText(screen.getByLabelText('Type the code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Use code' }));
}

test('a code that the camera reports five times is one line of quantity 1', async () => {
  await scanInEditor({ granted: true });
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props;
  act(() => {
    for (let report = 0; report < 5; report++) onBarcodeScanned({ data: '0036000291452' });
  });
  expect(await screen.findByLabelText('Quantity of Saline')).toHaveDisplayValue('1');
  expect(network.requests.filter((request) => request.includes('/lookup'))).toHaveLength(1);
});

test('when the camera is denied, the code is typed', async () => {
  await scanInEditor({ granted: false });
  await typeCode('036000291452');
  expect(await screen.findByLabelText('Quantity of Saline')).toHaveDisplayValue('1');
});

test('an inactive item is named, and not sold', async () => {
  const { owner, item } = await scanInEditor({ granted: false });
  await owner.ok.patch(`/inventory-items/${item.id}`, { active: false });
  await typeCode('036000291452');
  expect(await screen.findByText(/Saline is inactive/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity of Saline')).toBeNull();
});
