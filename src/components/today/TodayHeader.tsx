import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { acceptPress } from '@/components/ui/doubleTap';
import { Grabber } from '@/components/ui/Grabber';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { type Clock, getLocalNow } from '@/core/clock';
import type { Job } from '@/features/jobs/domain/job.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useClockValue, useToday } from '@/services/useClockValue';
import { MaxFontScaleContext, PINNED_MAX_FONT_SCALE, useIsNarrow } from '@/theme/fontScale';
import { RADII, SPACING } from '@/theme/metrics';

import { JobPicker } from './JobPicker';

function getDayPeriod(clock: Clock): 'morning' | 'afternoon' | 'evening' {
  const hour = getLocalNow(clock).minuteOfDay / 60;
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** The card that hangs from the top edge and expands to the job picker. */
export function TodayHeader({ job }: { job: Job | undefined }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const dayPeriod = useClockValue(getDayPeriod);
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleExpanded(): void {
    setIsExpanded(!isExpanded);
  }

  return (
    <Card style={[styles.card, { paddingTop: insets.top + SPACING.gap }]}>
      <MaxFontScaleContext value={PINNED_MAX_FONT_SCALE}>
        <Row>
          {!isNarrow && <Logo size={38} />}
          <View style={styles.greeting}>
            <AppText role="heading" variant="value">
              {t(`today.greeting.${dayPeriod}`)}
            </AppText>
            <AppText variant="detail" color="textMuted">
              {formatDate(today, isNarrow ? 'weekdayMonthDay' : 'longWeekdayMonthDay')}
            </AppText>
          </View>
          {job && (
            <View style={styles.job}>
              <Chip
                label={job.name}
                accessibilityLabel={t('today.chooseJob', { name: job.name })}
                numberOfLines={1}
                trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
                onPress={toggleExpanded}
              />
            </View>
          )}
        </Row>
      </MaxFontScaleContext>
      {isExpanded && <JobPicker selectedJobId={job?.id} onClose={() => setIsExpanded(false)} />}
      <Pressable
        aria-hidden
        hitSlop={{ bottom: SPACING.screen }}
        onPress={(event) => acceptPress(event) && toggleExpanded()}
        style={styles.grabber}
      >
        <Grabber />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.card,
    paddingBottom: 0,
    gap: 0,
    borderTopWidth: 0,
    borderRadius: RADII.header,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  greeting: { flexShrink: 1 },
  job: { flex: 1, minWidth: '38%', alignItems: 'flex-end' },
  grabber: { paddingVertical: 10 },
});
