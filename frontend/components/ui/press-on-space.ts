import type { KeyboardEvent } from 'react';

/** In a browser, Pressable answers the space bar for buttons only, and not for switches or radios. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
