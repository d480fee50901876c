import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from '../../context/wording';
import { usePinSignIn } from '../../hooks/shared-devices';
import { useKeyPresses } from '../../hooks/useKeyPresses';
import { Box, Tappable } from '../ui/Box';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';

const ERASE = 'Backspace';
const ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['', '0', ERASE],
];

interface Props {
  userId: string;
  digits: number;
  onRefused: () => void;
}

/** Not a password field, which a browser would offer to remember for whoever comes next. */
export function PinPad({ userId, digits, onRefused }: Props): ReactElement {
  const { t } = useTranslation();
  // Two quick keys can come before one render.
  const typed = useRef('');
  const [count, setCount] = useState(0);
  function setPin(pin: string): void {
    typed.current = pin;
    setCount(pin.length);
  }
  const signIn = usePinSignIn(() => {
    setPin('');
    onRefused();
  });

  function press(key: string): void {
    if (typed.current.length >= digits) return;
    if (key === ERASE) setPin(typed.current.slice(0, -1));
    if (/^\d$/.test(key)) setPin(typed.current + key);
    if (typed.current.length === digits) signIn.run({ user_id: userId, pin: typed.current });
  }
  useKeyPresses(press);

  return (
    <>
      <Box
        accessible
        role="status"
        aria-label={t('sharing.lock.typed', { typed: count, digits })}
        className="flex-row justify-center gap-3"
      >
        {Array.from({ length: digits }, (_, place) => (
          <Box
            key={place}
            className={`h-4 w-4 rounded-full border-2 border-blue-600 ${place < count ? 'bg-blue-600' : 'bg-white'}`}
          />
        ))}
      </Box>
      <Box className="gap-2">
        {ROWS.map((row) => (
          <Box key={row[1]} className="flex-row gap-2">
            {row.map((key) => (
              <Box key={key} className="flex-1">
                {key !== '' && (
                  <Tappable
                    role="button"
                    aria-label={key === ERASE ? t('sharing.lock.erase') : key}
                    onPress={() => press(key)}
                    className="min-h-16 items-center justify-center rounded-lg bg-gray-100 active:bg-gray-200"
                  >
                    {key === ERASE ? (
                      <Icon name="backspace-outline" size={28} />
                    ) : (
                      <Text variant="title" figure>
                        {key}
                      </Text>
                    )}
                  </Tappable>
                )}
              </Box>
            ))}
          </Box>
        ))}
      </Box>
      {/* Its place is kept free, so that the keys do not move under a finger. */}
      <Box className="min-h-12">
        {signIn.refusal && signIn.refusal.status !== 0 && (
          <Notice message={signIn.refusal.message} />
        )}
      </Box>
    </>
  );
}
