import { FiberProvider } from 'its-fine';
import {
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Modal, View } from 'react-native';
import { useKeyboardTop } from '../../hooks/useKeyboardTop';
import { onLayersChange, openLayers } from '../../services/modal-layers';

/**
 * A device has one modal, with each dialog as a layer in it. On iOS, swapping one modal for
 * another, or closing one under its child, can leave an invisible cover over the app.
 */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  return (
    <FiberProvider>
      {children}
      <TheModal />
    </FiberProvider>
  );
}

function TheModal(): ReactElement {
  const layers = useSyncExternalStore(onLayersChange, openLayers);
  const top = layers.at(-1);
  // KeyboardAvoidingView would miss a keyboard that was up before the dialog opened.
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const belowKeys = keyboardTop ? Math.max(height - keyboardTop, 0) : 0;
  return (
    <Modal
      visible={top !== undefined}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => top?.onRequestClose()}
    >
      <View
        testID="dialog-layers"
        style={{ flex: 1, paddingBottom: belowKeys }}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View className="flex-1">
          {layers.map((layer) => (
            <LayerView key={layer.id} onTop={layer === top}>
              {layer.content}
            </LayerView>
          ))}
        </View>
      </View>
    </Modal>
  );
}

/** A screen reader reaches only the top layer, and is sent to it. */
function LayerView({ onTop, children }: { onTop: boolean; children: ReactNode }): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (onTop && view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [onTop]);
  return (
    <View ref={view} collapsable={false} aria-hidden={!onTop} className="absolute inset-0">
      {children}
    </View>
  );
}
