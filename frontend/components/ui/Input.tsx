import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { InputProps } from './input-props';

export function Input({ onSubmit, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      {...props}
      onSubmitEditing={onSubmit && ((event) => onSubmit(event.nativeEvent?.text ?? props.value))}
    />
  );
}
