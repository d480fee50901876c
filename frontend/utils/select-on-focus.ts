import type { TextInputProps } from 'react-native';

/** For a field whose figure is typed over. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
