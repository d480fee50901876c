import type { ReactElement } from 'react';
import { View as FullView, type ViewProps } from 'react-native';
import { attributesOf } from './attributes';

/** The app's `View` in a browser (see metro.config.js). Most are only boxes, and need no hooks. */
export default function View(props: ViewProps): ReactElement {
  'use no memo'; // Its props are new whenever it is drawn.
  const attributes = attributesOf(props, 'view');
  return attributes ? <div {...attributes} /> : <FullView {...props} />;
}
