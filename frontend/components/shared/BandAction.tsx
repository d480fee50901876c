import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An upright tablet has room for a title and three labelled buttons. */
const LABELLED_FROM = 768;

/** A band's button, which shrinks to its icon on a phone. */
export function BandAction(props: Props): ReactElement {
  const labelled = useWindowDimensions().width >= LABELLED_FROM;
  return labelled ? <Button kind="onBand" {...props} /> : <IconButton tone="white" {...props} />;
}
