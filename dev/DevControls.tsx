import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';

import type { DevAction } from './dev.types';

/** A tab at the right edge that opens the list of dev actions. */
export function DevControls({ actions }: { actions: readonly DevAction[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  async function runAction(action: DevAction): Promise<void> {
    await action.run();
    setIsOpen(false);
  }

  return (
    <View id="dev-controls" style={styles.container}>
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={8}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{'D\nE\nV'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel}>
          {actions.map((action) => (
            <Pressable key={action.label} role="button" onPress={() => void runAction(action)}>
              <Text style={styles.actionText}>{action.label}</Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '22%',
    right: 0,
    flexDirection: 'row',
    alignItems: 'flex-start',
  },
  tab: {
    padding: 4,
    borderTopLeftRadius: 6,
    borderBottomLeftRadius: 6,
    backgroundColor: '#334155',
  },
  tabText: { color: 'white', fontSize: 10, textAlign: 'center' },
  panel: { width: 270, maxHeight: 440, backgroundColor: '#334155' },
  actionText: { color: 'white', fontSize: 14, padding: 13 },
});
