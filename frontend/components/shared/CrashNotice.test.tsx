import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, currentAddress, openScreen } from '../../testing/app';

test('a screen that crashes offers the way home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  function Broken() {
    throw new Error('Broken on purpose');
  }
  await openScreen(Broken, { as: await backend.openShop() });
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Go to Home' }));
  await waitFor(() => expect(currentAddress()).toBe('/'));
  logged.mockRestore();
});
