import type { Ref } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';

type SameInHtml =
  'value' | 'placeholder' | 'maxLength' | 'autoFocus' | 'className' | 'role' | 'aria-label';
type Translated =
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'blurOnSubmit'
  | 'editable'
  | 'enterKeyHint'
  | 'inputMode'
  | 'multiline'
  | 'numberOfLines'
  | 'placeholderTextColor'
  | 'secureTextEntry'
  | `on${'Blur' | 'Change' | 'ChangeText' | 'Focus' | 'KeyPress'}`;
type OnlyOnDevices = 'accessibilityHint' | 'selectTextOnFocus' | 'textAlignVertical';

/** What React Native's `TextInput` and a bare element can both do. */
export interface InputProps extends Pick<TextInputProps, SameInHtml | Translated | OnlyOnDevices> {
  'aria-invalid'?: boolean;
  style?: Pick<TextStyle, 'textAlign' | 'paddingLeft' | 'paddingRight'>;
  /** Enter, with the text as it is in the box: a scanner's last keys may not be drawn yet. */
  onSubmit?: (text: string) => void;
  ref?: Ref<TextInput>;
}
