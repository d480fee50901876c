import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { useHasTwoColumns } from '../../hooks/useWide';
import { Box } from './Box';

/** Side by side in equal parts when there is room, and one under another on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const wide = useHasTwoColumns();
  return (
    <Box className={wide ? 'flex-row items-start gap-4' : 'gap-4'}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <Box key={child.key} className={wide ? 'flex-1' : ''}>
            {child}
          </Box>
        ))}
    </Box>
  );
}
