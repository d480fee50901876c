import type { TextInputProps } from 'react-native';

/**
 * Safari keeps a selection only when it is made after the tap, in a timer. On a busy device a key
 * can come first, and react-native-web's own `selectTextOnFocus` then selects it to be typed over.
 */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  onFocus({ target }) {
    if (!(target instanceof HTMLInputElement)) return;
    target.select();
    const later = setTimeout(() => document.activeElement === target && target.select());
    target.addEventListener('input', () => clearTimeout(later), { once: true });
  },
};
