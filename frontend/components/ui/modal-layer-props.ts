import type { ReactNode } from 'react';

export interface ModalLayerProps {
  label: string;
  shown: boolean;
  /** Escape, or a device's Back, while this layer is on top. */
  onRequestClose: () => void;
  children: ReactNode;
}
