// iOS drops a modal that is presented while another is coming or going. So a
// phone has one modal, which lasts, and every overlay is a layer inside it.
import { FiberProvider, useContextBridge } from 'its-fine';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { observable } from '../../utils/observable';
import { OverlayBody } from './OverlayBody';

export interface OverlayProps {
  label: string;
  /** Called for Back, Escape and a screen reader's way out. */
  onClose(): void;
  children: ReactNode;
}

type Layer = OverlayProps & { id: string };

const newLayers = () => observable<Layer[]>([]);
const Layers = createContext(newLayers());

/** Covers the whole window for as long as it is mounted. The latest is on top. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement | null {
  const id = useId();
  const layers = useContext(Layers);
  const Bridge = useContextBridge();
  useLayoutEffect(() => {
    const content = (
      <Bridge>
        <OverlayBody>{children}</OverlayBody>
      </Bridge>
    );
    const layer = { id, label, onClose, children: content };
    layers.set(all =>
      all.some(one => one.id === id)
        ? all.map(one => (one.id === id ? layer : one))
        : [...all, layer],
    );
  });
  useLayoutEffect(
    () => () => layers.set(all => all.filter(one => one.id !== id)),
    [id, layers],
  );
  return null;
}

function LastingModal(): ReactElement {
  const { subscribe, get } = useContext(Layers);
  const layers = useSyncExternalStore(subscribe, get);
  const top = layers.at(-1);
  // Once it is leaving, it must be gone before it can come again. Only iOS tells of that.
  const [stage, setStage] = useState<'gone' | 'shown' | 'leaving'>('gone');
  if (!top && stage === 'shown') setStage('leaving');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={top !== undefined && stage !== 'leaving'}
      onShow={() => Platform.OS === 'ios' && setStage('shown')}
      onDismiss={() => setStage('gone')}
      onRequestClose={() => top?.onClose()}
    >
      <GestureHandlerRootView>
        {layers.map(layer => (
          <View
            key={layer.id}
            aria-label={layer.label}
            aria-modal={layer === top}
            aria-hidden={layer !== top}
            onAccessibilityEscape={() => layer.onClose()}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Around the app, once. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [layers] = useState(newLayers);
  return (
    <Layers value={layers}>
      <FiberProvider>
        {children}
        <LastingModal />
      </FiberProvider>
    </Layers>
  );
}
