import { screen, waitFor } from '@testing-library/react-native';
import { queryOfScreen } from '../../backend/testing/screen-queries';
import { queryClient } from '../services/query-client';
import { backend, currentAddress, openApp, routeFiles } from './app';

const addressOf = (file) => file.replace(/^\.|\/\(\w+\)|(index)?\.tsx$/g, '');
const screens = routeFiles.keys().filter((file) => !/_layout|\+|\[id\]|shop-setup/.test(file));

describe.each(['phone', 'tablet'])('on a %s', (on) => {
  test.each(screens)('%s draws', async (file) => {
    const as = file.includes('(auth)') ? undefined : await backend.openShop();
    const address = addressOf(file) + (await queryOfScreen(addressOf(file).slice(1), as));
    await openApp(address, { as, on });

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(currentAddress()).toBe(address);
    expect(screen.getAllByRole('heading')).not.toHaveLength(0);
    expect(screen.queryByText('This screen stopped working')).toBeNull();
    if (as)
      expect(
        queryClient.getQueryCache().findAll({ predicate: ({ state }) => state.error !== null }),
      ).toEqual([]);
  });
});

test('an unknown address offers the way home', async () => {
  await openApp('/nowhere', { as: await backend.openShop() });
  expect(await screen.findByRole('button', { name: 'Go to Home' })).toBeOnTheScreen();
});
