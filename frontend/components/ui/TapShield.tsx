import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { lastTap, swallowsTaps, type Tap } from '../../services/last-tap';

const DOUBLE_TAP_MS = 500;
/** A slow tablet may take this long to draw the dialog. */
const OPENED_WITHIN_MS = 1000;
/** How far a finger strays between two taps. */
const REACH = 32;

function openingTap(): Tap | undefined {
  const tap = lastTap();
  return tap && Date.now() - tap.at < OPENED_WITHIN_MS ? tap : undefined;
}

/**
 * Covers the spot that was tapped to open a dialog for a moment, so that the second half of a
 * double tap presses nothing. The rest of the dialog answers at once.
 */
export function TapShield(): ReactElement | null {
  const [tap, setTap] = useState(openingTap);
  useEffect(() => {
    const timer = setTimeout(() => setTap(undefined), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!tap) return null;
  return (
    <View
      aria-hidden
      {...swallowsTaps}
      className="absolute z-20"
      style={{ left: tap.x - REACH, top: tap.y - REACH, width: 2 * REACH, height: 2 * REACH }}
    />
  );
}
