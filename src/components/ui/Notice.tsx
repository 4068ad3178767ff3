import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeProvider';
import { type Tone, TONES } from '@/theme/tones';

import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { useAnnouncement } from './useAnnouncement';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  positive: 'checkmark-circle',
  negative: 'alert-circle',
  caution: 'warning',
};

interface NoticeProps {
  tone: Tone;
  title?: string;
  message?: string;
  actions?: readonly ButtonAction[];
  /** Makes a screen reader speak the notice when it appears. True by default for an error. */
  isAlert?: boolean;
}

/** A tinted message inside a screen or a sheet. */
export function Notice({
  tone,
  title,
  message,
  actions = [],
  isAlert = tone === 'negative',
}: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAlert ? (title ?? message) : undefined);
  const messageText = message ? <AppText variant="detail">{message}</AppText> : null;
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      aria-live={isAlert ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row>
        <Icon name={TONE_ICONS[tone]} color={foreground} />
        {title ? (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        ) : (
          messageText
        )}
      </Row>
      {title ? messageText : null}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} variant="text" {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADII.tile,
    paddingHorizontal: SPACING.card,
    paddingVertical: 14,
    gap: 4,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.screen, marginBottom: -10 },
});
