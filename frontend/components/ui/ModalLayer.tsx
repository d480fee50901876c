import { useContextBridge } from 'its-fine';
import { Component, createElement, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { removeLayer, showLayer } from '../../services/modal-layers';
import type { ModalLayerProps } from './modal-layer-props';

/** Hands its content to `ModalHost`, along with the contexts and the error boundary around it. */
export function ModalLayer({ shown, onRequestClose, children }: ModalLayerProps): null {
  // The bridge stays the same when a context changes, so its element must be made anew.
  'use no memo';
  const id = useId();
  const bridge = useContextBridge();
  const [crash, setCrash] = useState<Error>();

  useLayoutEffect(() => {
    if (!shown) return;
    // Or keys would go on reaching a field that is now covered.
    Keyboard.dismiss();
    return () => removeLayer(id);
  }, [id, shown]);

  const content = (
    <CrashRelay onCrash={setCrash}>{createElement(bridge, null, children)}</CrashRelay>
  );
  useLayoutEffect(() => {
    if (shown) showLayer({ id, content, onRequestClose });
  });

  if (crash) throw crash;
  return null;
}

class CrashRelay extends Component<{ onCrash: (crash: Error) => void; children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(crash: Error): void {
    this.props.onCrash(crash);
  }

  override render(): ReactNode {
    return this.state.crashed ? null : this.props.children;
  }
}
