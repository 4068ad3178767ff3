import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LockBadge } from '@/components/ui/LockBadge';
import { Touchable } from '@/components/ui/Touchable';
import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useIsLargeText } from '@/theme/fontScale';
import { RADII, SPACING } from '@/theme/metrics';

const TILES = [
  { screen: 'Jobs', icon: 'briefcase-outline' },
  { screen: 'Reports', icon: 'document-text-outline' },
  { screen: 'Goals', icon: 'flag-outline' },
  { screen: 'Settings', icon: 'settings-outline' },
] as const;

export function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const lockedScreen = useIsFeatureAllowed('reports') ? undefined : 'Reports';
  return (
    <View style={styles.row}>
      {TILES.map(({ screen, icon }) => (
        <Touchable
          key={screen}
          label={t(`today.quickActions.${screen}`)}
          accessibilityHint={screen === lockedScreen ? t('common.proFeature') : undefined}
          onPress={() => navigation.navigate(screen)}
          style={[styles.action, isLargeText && styles.halfWidth]}
        >
          <Card style={styles.tile}>
            <Icon name={icon} size={24} color="accentText" />
            {screen === lockedScreen && <LockBadge style={styles.lockBadge} />}
          </Card>
          <AppText variant="detailStrong" align="center">
            {t(`today.quickActions.${screen}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap, columnGap: 4 },
  action: { flexGrow: 1, alignItems: 'center', gap: 6 },
  halfWidth: { flexBasis: '45%' },
  tile: {
    width: 56,
    height: 56,
    padding: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
  },
  lockBadge: { position: 'absolute', top: -5, right: -5 },
});
