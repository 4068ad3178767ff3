import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { LockBadge } from '@/components/ui/LockBadge';
import { Touchable } from '@/components/ui/Touchable';
import { PINNED_MAX_FONT_SCALE } from '@/theme/fontScale';

import type { TabParamList } from './navigation.types';

const TAB_ICONS = {
  Today: 'time',
  Shifts: 'calendar',
  Pay: 'wallet',
  Stats: 'stats-chart',
} as const;

interface TabButtonProps {
  name: keyof TabParamList;
  isActive: boolean;
  isLocked: boolean;
  onPress: () => void;
}

export function TabButton({ name, isActive, isLocked, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`common.tabs.${name}`);
  const color = isActive ? 'accentText' : 'textMuted';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      accessibilityHint={isLocked ? t('common.proFeature') : undefined}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon
          name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={23}
          color={color}
        />
        {isLocked && <LockBadge style={styles.lockBadge} />}
      </View>
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3 },
  lockBadge: { position: 'absolute', top: -6, right: -11 },
});
