import type { ComponentProps, ReactElement } from 'react';
import { Box } from '../ui/Box';
import { Scroller } from '../ui/Scroller';

/** A padded column that scrolls, and stays readable on a very wide screen. */
export function Page({
  ref,
  children,
}: Pick<ComponentProps<typeof Scroller>, 'ref' | 'children'>): ReactElement {
  return (
    <Scroller ref={ref} tabIndex={0} className="flex-1">
      <Box className="w-full max-w-5xl gap-3 self-center p-4">{children}</Box>
    </Scroller>
  );
}
