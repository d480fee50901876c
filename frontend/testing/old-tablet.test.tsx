import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { backend, openApp } from './app';

const { DateTimeFormat } = Intl;
afterEach(() => void (Intl.DateTimeFormat = DateTimeFormat));

test('a device that does not know the shop’s time zone draws, and saves the profile', async () => {
  const owner = await backend.openShop({ time_zone: 'Europe/Kyiv' });
  Intl.DateTimeFormat = function (locale, options) {
    if (options?.timeZone === 'Europe/Kyiv') throw new RangeError('Invalid time zone');
    return new DateTimeFormat(locale, options);
  };
  await openApp('/shop-profile', { as: owner });
  fireEvent.changeText(await screen.findByLabelText('Shop name'), 'Clear View');
  fireEvent.press(screen.getByRole('button', { name: /^Save/ }));

  await waitFor(async () =>
    expect(await owner.ok.get('/shops/current')).toMatchObject({
      name: 'Clear View',
      time_zone: 'Europe/Kyiv',
    }),
  );
});
