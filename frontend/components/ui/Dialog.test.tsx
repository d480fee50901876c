import { act, fireEvent, screen } from '@testing-library/react-native';
import { createContext, use, useState } from 'react';
import { DeviceEventEmitter, Modal, Platform, ScrollView, View } from 'react-native';
import { backend, openScreen } from '../../testing/app';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { TextField } from './TextField';

const Count = createContext(0);
const Counted = () => <Text>Counted {use(Count)}</Text>;

function Crash() {
  throw new Error('On purpose');
}

function Dialogs() {
  const [open, setOpen] = useState('');
  const [count, setCount] = useState(0);
  const opener = (name) => <Button label={`Open ${name}`} onPress={() => setOpen(name)} />;
  return (
    <Count value={count}>
      {opener('first')}
      {open.startsWith('first') && (
        <Dialog title="First" onClose={() => setOpen('')}>
          {opener('first and child')}
          {opener('other')}
          <TextField label="Note" multiline value="" onChange={() => {}} />
          {open === 'first and child' && (
            <Dialog title="Child" onClose={() => setOpen('first')}>
              <Counted />
              <Button label="Count" onPress={() => setCount(count + 1)} />
              {opener('nothing')}
              {count === 2 && <Crash />}
            </Dialog>
          )}
        </Dialog>
      )}
      {open === 'other' && <Dialog title="Other" onClose={() => setOpen('')} />}
    </Count>
  );
}

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));
const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);
const theModal = () => screen.UNSAFE_getByType(Modal);
const keyboard = (event, screenY) =>
  act(() => DeviceEventEmitter.emit(event, { endCoordinates: { screenY } }));

beforeEach(async () => openScreen(Dialogs, { as: await backend.openShop() }));

test('dialogs are layers of one modal, and Back closes the top one', () => {
  press('Open first');
  press('Open first and child');
  expect(titles()).toEqual(['Child']);
  fireEvent(theModal(), 'requestClose');
  expect(titles()).toEqual(['First']);

  const native = screen.getByTestId('dialog-layers');
  press('Open other');
  expect(titles()).toEqual(['Other']);
  expect(screen.getByTestId('dialog-layers') === native).toBe(true);
});

test('a dialog that closes under its child takes the modal with it', () => {
  press('Open first');
  press('Open first and child');
  press('Open nothing');
  expect(theModal().props.visible).toBe(false);
});

test('a layer follows the contexts around its dialog, and its crash is its screen’s', () => {
  press('Open first');
  press('Open first and child');
  press('Count');
  expect(screen.getByText('Counted 1')).toBeOnTheScreen();

  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  press('Count');
  logged.mockRestore();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(theModal().props.visible).toBe(false);
});

test('a dialog keeps clear of a keyboard that was up before it opened', () => {
  const when = Platform.OS === 'ios' ? 'Will' : 'Did';
  keyboard(`keyboard${when}Show`, 500);
  press('Open first');
  const layers = screen.getByTestId('dialog-layers');
  fireEvent(layers, 'layout', { nativeEvent: { layout: { height: 844 } } });
  expect(layers).toHaveStyle({ paddingBottom: 344 });
  keyboard(`keyboard${when}Hide`, 844);
  expect(layers).toHaveStyle({ paddingBottom: 0 });
});

test('on iOS, a field of several lines is scrolled to when the keyboard is up', () => {
  press('Open first');
  ScrollView.prototype.getNativeScrollRef.mockReturnValueOnce({});
  View.prototype.measureLayout.mockImplementationOnce((_within, found) => found(0, 316));
  fireEvent(screen.getByLabelText('Note'), 'focus');
  keyboard('keyboardDidShow', 500);
  expect(ScrollView.prototype.scrollTo.mock.calls).toEqual(
    Platform.OS === 'ios' ? [[{ y: 300 }]] : [],
  );
  keyboard('keyboardDidHide', 844);
});
