import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

/** The element that hides the app's content, such as the lock card, or null. */
export const CoverContext = createContext<ReactElement | null>(null);

/**
 * Draws the current cover over `children`, which stay mounted. A native modal has its own window
 * above the app, so each modal needs its own `CoverHost`.
 */
export function CoverHost({ children }: PropsWithChildren): ReactElement {
  const cover = useContext(CoverContext);
  return (
    <View style={styles.fill}>
      <View style={styles.fill} aria-hidden={cover !== null} collapsable={false}>
        {children}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
