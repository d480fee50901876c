import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useWrite } from '../../hooks/useWrite';
import { lock, reloadMe, whoIsSignedIn } from '../../services/account';
import { deviceTokenHeaders } from '../../services/api/device-token';
import { setServerAddress } from '../../services/api/server-address';
import { shareThisDevice } from '../../services/api/shared-devices';
import { backend, openApp, openScreen, quitApp } from '../../testing/app';
import { Button } from '../ui/Button';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

/** Each has a server address of their own, since the keychain outlasts a test. */
async function ownerOnSharedDevice(open, server) {
  await setServerAddress(server);
  const owner = await backend.openShop();
  const staff = await backend.addMember(owner.shop);
  await staff.ok.patch('/me', { name: 'Ana' });
  await staff.ok.put('/me/pin', { pin: '4826' });
  await open(owner);
  await shareThisDevice({ name: 'Counter' });
  await reloadMe();
}

async function unlockAsAna() {
  await press('Ana');
  for (const digit of '4826') await press(digit);
  await waitFor(() => expect(whoIsSignedIn()?.name).toBe('Ana'));
}

test('an app that was closed for five minutes opens locked, and a PIN lets the next person in', async () => {
  await ownerOnSharedDevice((as) => openApp('/', { as }), 'http://one.test');
  await quitApp();
  await AsyncStorage.setItem('user.used-at', String(Date.now() - 5 * 60_000));
  await openApp('/reports');
  await screen.findByText('Who is working?');
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('user.'))).toEqual([]);
  await unlockAsAna();

  await setServerAddress('http://elsewhere.test');
  expect(await deviceTokenHeaders()).toEqual({});
});

test('an answer to the owner that comes in the next person’s turn is not kept', async () => {
  const [keep, onDone] = [jest.fn(), jest.fn()];
  let answer;
  function Saving() {
    const save = useWrite({ send: () => new Promise((done) => (answer = done)), keep, onDone });
    return <Button label="Save" onPress={() => save.run()} />;
  }
  await ownerOnSharedDevice((as) => openScreen(Saving, { as }), 'http://two.test');
  await press('Save');
  await lock();
  await unlockAsAna();
  answer({ cost: 4000 });
  await waitFor(() => expect(onDone).toHaveBeenCalled());
  expect(keep).not.toHaveBeenCalled();
});
