import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';

export interface FieldProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  error?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
}

interface FieldFrameProps extends FieldProps {
  isFocused?: boolean;
  children: ReactNode;
}

/** The box of a field, with its label inside and its error or hint below. */
export function FieldFrame({
  label,
  error,
  hint,
  isFocused = false,
  children,
}: FieldFrameProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(error);
  const stateStyle = isFocused
    ? { backgroundColor: colors.surface, borderColor: colors.accent }
    : { backgroundColor: colors.inputFill, borderColor: colors.border };
  return (
    <View style={styles.field}>
      <View style={[styles.box, stateStyle, error ? { borderColor: colors.negative } : null]}>
        <AppText
          variant="detail"
          color="textMuted"
          accessible={false}
          importantForAccessibility="no"
        >
          {label}
        </AppText>
        {children}
      </View>
      {error ? (
        <AppText role="alert" variant="detail" color="negative">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="detail" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  box: {
    minHeight: 58,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.field,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 7,
  },
});
