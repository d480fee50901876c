import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Only iOS announces a keyboard before it moves. */
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** How far down the screen a device's keyboard begins, while it is up. */
export function useKeyboardTop(): number | undefined {
  const [top, setTop] = useState<number>();
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, (event) => setTop(event.endCoordinates.screenY)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setTop(undefined)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return top;
}
