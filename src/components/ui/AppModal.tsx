import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { MAX_FONT_SCALE, MaxFontScaleContext } from '@/theme/fontScale';
import { useTheme } from '@/theme/ThemeProvider';

import { CoverContext, CoverHost } from './CoverHost';
import { acceptPress } from './doubleTap';
import { useAnnouncement } from './useAnnouncement';
import { useCanPresentModal } from './useCanPresentModal';

interface LayerProps {
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

interface AppModalProps extends LayerProps {
  /** Announced for a nested modal, which opens no window that a screen reader would report. */
  title: string;
}

type LayersById = ReadonlyMap<string, LayerProps>;
type SetLayers = Dispatch<SetStateAction<LayersById>>;

/** Updates the nested layers of the enclosing `NativeModal`. It is null outside a modal. */
const SetLayersContext = createContext<SetLayers | null>(null);

/** False until Android shows a modal's window. A field that takes focus before then gets no keyboard. */
export const CanOpenKeyboardContext = createContext(true);

function ModalLayer({
  isTopmost,
  onClose,
  children,
}: LayerProps & { isTopmost: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden={!isTopmost} collapsable={false} style={StyleSheet.absoluteFill}>
      <Pressable
        aria-hidden
        testID="backdrop"
        onPress={(event) => acceptPress(event) && onClose()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
    </View>
  );
}

function NativeModal(baseLayer: LayerProps): ReactElement | null {
  const canPresent = useCanPresentModal();
  const isCovered = useContext(CoverContext) !== null;
  const [nestedLayers, setNestedLayers] = useState<LayersById>(new Map());
  const [canOpenKeyboard, setCanOpenKeyboard] = useState(Platform.OS !== 'android');
  const topmostLayer = [...nestedLayers.values()].at(-1) ?? baseLayer;

  function closeUnlessCovered(): void {
    if (!isCovered) topmostLayer.onClose();
  }

  if (!canPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setCanOpenKeyboard(true)}
      onRequestClose={closeUnlessCovered}
    >
      <GestureHandlerRootView>
        <SetLayersContext value={setNestedLayers}>
          <CanOpenKeyboardContext value={canOpenKeyboard}>
            <CoverHost>
              <ModalLayer {...baseLayer} isTopmost={baseLayer === topmostLayer} />
              {[...nestedLayers].map(([id, layer]) => (
                <ModalLayer key={id} {...layer} isTopmost={layer === topmostLayer} />
              ))}
            </CoverHost>
          </CanOpenKeyboardContext>
        </SetLayersContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

function NestedModalPortal({
  setLayers,
  title,
  onClose,
  children,
}: AppModalProps & { setLayers: SetLayers }): null {
  const id = useId();
  useAnnouncement(title);

  useLayoutEffect(() => {
    setLayers((layers) => new Map(layers).set(id, { onClose, children }));
  }, [setLayers, id, onClose, children]);

  useLayoutEffect(() => {
    return () => setLayers((layers) => new Map([...layers].filter(([layerId]) => layerId !== id)));
  }, [setLayers, id]);

  return null;
}

/**
 * The base of every sheet and dialog. It is open while mounted. A modal that opens above another
 * must be rendered inside it, and reads only the contexts provided above the outer one. Both share
 * one native `Modal`, because iOS can leave an empty modal that blocks all touches when two
 * stacked ones close in the same frame.
 */
export function AppModal(props: AppModalProps): ReactElement {
  const setLayers = useContext(SetLayersContext);
  if (!setLayers) return <NativeModal {...props} />;
  return <NestedModalPortal {...props} setLayers={setLayers} />;
}
