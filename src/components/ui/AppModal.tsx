import { type ReactElement, type ReactNode, useContext } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useTheme } from '@/theme/ThemeProvider';

import { Coverable, CoverContext } from './Coverable';

interface AppModalProps {
  /** Called for a tap on the backdrop and for Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * The base of every sheet and dialog. It is open while mounted. iOS presents one modal per parent,
 * so a modal that opens above another must be rendered inside it.
 */
export function AppModal({ onClose, children }: AppModalProps): ReactElement {
  const { colors } = useTheme();
  const isCovered = useContext(CoverContext) !== null;

  function closeUnlessCovered(): void {
    if (!isCovered) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={closeUnlessCovered}
    >
      <GestureHandlerRootView>
        <Coverable>
          <Pressable
            aria-hidden
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
          />
          {children}
        </Coverable>
      </GestureHandlerRootView>
    </Modal>
  );
}
