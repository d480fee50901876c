import type { ReactElement } from 'react';
import { useWide } from '../../hooks/useWide';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A band's button, which shrinks to its icon on a phone. */
export function BandAction(look: Props): ReactElement {
  return useWide() ? <Button kind="onBand" {...look} /> : <IconButton tone="white" {...look} />;
}
