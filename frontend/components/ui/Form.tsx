import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useSubmit } from '../../hooks/useSubmit';
import { Box } from './Box';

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
  // One function for the form's life, or every keystroke would draw every field again.
  const submit = useSubmit(onSubmit);
  return (
    <Submit value={onSubmit && submit}>
      <Box className={className}>{children}</Box>
    </Submit>
  );
}
