import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** The third of three, whose label gives way first. */
  minor?: boolean;
}

/** An upright tablet has room for a title, two labelled buttons and the name of who is working. */
const LABELLED_FROM = 768;
const MINOR_LABELLED_FROM = 1200;

/** A band's button, which shrinks to its icon on a phone. */
export function BandAction({ minor, ...props }: Props): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const labelled = width / fontScale >= (minor ? MINOR_LABELLED_FROM : LABELLED_FROM);
  return labelled ? <Button kind="onBand" {...props} /> : <IconButton tone="white" {...props} />;
}
