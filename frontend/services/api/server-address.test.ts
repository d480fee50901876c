import { serverAddress, setServerAddress } from './server-address';

test.each([
  ['192.168.1.20:4280', 'https://192.168.1.20:4280'],
  [' http://192.168.1.20:4280/app/ ', 'http://192.168.1.20:4280'],
  ['Shop.Example.com/', 'https://shop.example.com'],
])('%s is read as %s', async (typed, address) => {
  expect(await setServerAddress(typed)).toBe(true);
  expect(serverAddress()).toBe(address);
});

test.each(['', 'my shop', 'ftp://shop.example.com'])('"%s" is refused', async (typed) => {
  expect(await setServerAddress(typed)).toBe(false);
  expect(serverAddress()).toBe('http://shop.test');
});
