import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_SHADOW, MIN_TARGET_SIZE, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

import { AppText } from './AppText';
import type { ChoiceProps } from './choice.types';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.surface, boxShadow: CARD_SHADOW };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.inputFill }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <AppText
                variant="detailStrong"
                color={isSelected ? 'textPrimary' : 'textMuted'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: 10, maxWidth: '100%' },
  target: { flexGrow: 1, minHeight: MIN_TARGET_SIZE, maxWidth: '100%', padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: 8,
    paddingHorizontal: SPACING.small,
    paddingVertical: 4,
  },
});
