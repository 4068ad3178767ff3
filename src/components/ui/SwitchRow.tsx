import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { LIGHT_COLORS } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeProvider';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'variant'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, so the switch itself only shows the state. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      isChecked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={LIGHT_COLORS.surface}
            trackColor={{ true: colors.accent, false: colors.neutralFill }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
