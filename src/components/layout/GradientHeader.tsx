import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AccentGradient } from '@/components/ui/AccentGradient';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';
import { RADII, SPACING } from '@/theme/metrics';

const TITLE_MAX_FONT_SCALE = 1.15;

interface GradientHeaderProps {
  title: string;
  subtitle?: string;
  dismissKind?: 'back' | 'close';
  /** Puts the title below the button, at the full width. */
  isStacked?: boolean;
}

/** The header of a secondary screen, with its round back button. */
export function GradientHeader({
  title,
  subtitle,
  dismissKind = 'back',
  isStacked = false,
}: GradientHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <AccentGradient
      style={[
        styles.header,
        isStacked ? styles.column : styles.row,
        { paddingTop: insets.top + SPACING.gap },
      ]}
    >
      {isFocused && <StatusBar style="dark" />}
      <IconButton
        icon={dismissKind === 'back' ? 'chevron-back' : 'close'}
        color="onAccent"
        fill="onAccentFill"
        label={t(`common.${dismissKind}`)}
        onPress={navigation.goBack}
      />
      <View style={!isStacked && styles.text}>
        <AppText
          role="heading"
          variant="title"
          color="onAccent"
          numberOfLines={3}
          maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="detail" color="onAccent" maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
    </AccentGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.gap,
    padding: SPACING.screen,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
