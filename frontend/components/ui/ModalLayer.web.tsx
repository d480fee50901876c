import { createContext, useContext, useEffect, useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useDialogFocus } from '../../hooks/useDialogFocus';
import type { ModalLayerProps } from './modal-layer-props';

/** How a layer tells the one it was opened from that it is covered. */
const CoverOpener = createContext<((covered: boolean) => void) | undefined>(undefined);

export function ModalLayer(props: ModalLayerProps): ReactElement {
  const { label, shown, onRequestClose, children } = props;
  const [covered, setCovered] = useState(false);
  const coverOpener = useContext(CoverOpener);
  useEffect(() => {
    coverOpener?.(true);
    return () => coverOpener?.(false);
  }, [coverOpener]);
  const { onShow } = useDialogFocus();
  return (
    <Modal
      transparent
      visible={shown}
      aria-hidden={covered}
      aria-label={label}
      onRequestClose={onRequestClose}
      onShow={onShow}
    >
      <CoverOpener value={setCovered}>{children}</CoverOpener>
    </Modal>
  );
}
