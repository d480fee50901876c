import type { HTMLAttributes, MouseEvent, ReactElement } from 'react';
import type { BoxProps, TappableProps } from './box-props';

function attributesOf(props: BoxProps): HTMLAttributes<HTMLElement> {
  const { className = '', testID, accessible, accessibilityState, collapsable, ...same } = props;
  return { ...same, className: `view ${className}`, 'data-testid': testID } as object;
}

export function Box(props: BoxProps): ReactElement {
  'use no memo'; // Its props are new whenever it is drawn.
  return <div {...attributesOf(props)} />;
}

export function Tappable({ onPress, ...box }: TappableProps): ReactElement {
  'use no memo';
  function press(event: MouseEvent): void {
    // Only the innermost of them answers, as on a device.
    event.stopPropagation();
    onPress();
  }
  // Safari's Tab key passes over a button that has no tabIndex.
  return <button type="button" tabIndex={0} {...attributesOf(box)} onClick={press} />;
}
