import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

const Submit = createContext<(() => void) | undefined>(undefined);

/** What Enter does in a field. On a touch keyboard the key only puts the keyboard away. */
export function useSubmitOnEnter(): (() => void) | undefined {
  const submit = useContext(Submit);
  return Platform.OS === 'web' ? submit : undefined;
}

interface Props {
  onSubmit?: () => unknown;
  children: ReactNode;
  className?: string;
}

export function Form({ onSubmit, children, className = 'gap-4' }: Props): ReactElement {
  return (
    <Submit value={onSubmit && (() => void onSubmit())}>
      <View className={className}>{children}</View>
    </Submit>
  );
}
