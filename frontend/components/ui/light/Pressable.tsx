import type { MouseEvent, ReactElement } from 'react';
import { Pressable as FullPressable, type ViewProps } from 'react-native';
import { attributesOf } from './attributes';

const LIKE_A_BUTTON: ViewProps['role'][] = ['button', 'tab', 'link'];

interface Props extends ViewProps {
  onPress?: () => void;
  disabled?: boolean;
}

/** The app's `Pressable` in a browser (see metro.config.js), whose own button does all it needs. */
export default function Pressable(props: Props): ReactElement {
  'use no memo'; // Its props are new whenever it is drawn.
  const { onPress, disabled, ...view } = props;
  const attributes = LIKE_A_BUTTON.includes(view.role) && attributesOf(view, 'view');
  if (!attributes) return <FullPressable {...props} />;

  function press(event: MouseEvent): void {
    // Only the innermost of them answers, as on a device.
    event.stopPropagation();
    onPress?.();
  }
  // Safari's Tab key passes over a button that has no tabIndex.
  return <button type="button" tabIndex={0} {...attributes} disabled={disabled} onClick={press} />;
}
