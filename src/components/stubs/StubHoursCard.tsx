import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountRow } from '@/components/ui/AmountRow';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { ComparedTime, StubComparison } from '@/features/stubs/domain/comparison.types';
import { areMinutesEqual } from '@/features/stubs/domain/stubHours';
import { useFormatter } from '@/i18n/LocaleProvider';
import { RADII, SPACING } from '@/theme/metrics';
import { joinParts } from '@/utils/text';

export function StubHoursCard({
  comparison: { workedTime, overtime },
}: {
  comparison: StubComparison;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDuration, formatSignedDuration } = useFormatter();
  const times = [workedTime, overtime].filter((time) => time !== undefined);

  function renderTime(title: string, { stubMinutes, expectedMinutes }: ComparedTime): ReactElement {
    const isShort = stubMinutes < expectedMinutes && !areMinutesEqual(stubMinutes, expectedMinutes);
    return (
      <AmountRow
        title={title}
        detail={t('stubs.amounts', {
          stub: formatDuration(stubMinutes),
          expected: formatDuration(expectedMinutes),
        })}
        amount={formatSignedDuration(stubMinutes - expectedMinutes)}
        amountColor={isShort ? 'negative' : undefined}
      />
    );
  }

  if (times.length === 0) return null;
  if (times.some((time) => time.stubMinutes !== time.expectedMinutes)) {
    return (
      <Card>
        {workedTime && renderTime(t('stubs.form.hours'), workedTime)}
        {overtime && renderTime(t('stubs.form.overtime'), overtime)}
      </Card>
    );
  }
  const overtimeMinutes = overtime?.stubMinutes ?? 0;
  return (
    <Card accessible style={styles.matchCard}>
      <Row wrap justify="space-between" rowGap={2}>
        <Row>
          <Icon name="checkmark-circle" color="positive" />
          <AppText>{t(workedTime ? 'stubs.hoursMatch' : 'stubs.overtimeMatches')}</AppText>
        </Row>
        <AppText variant="detail" color="textMuted">
          {joinParts([
            workedTime && formatDuration(workedTime.stubMinutes),
            overtimeMinutes > 0 &&
              t('pay.weeks.overtime', { duration: formatDuration(overtimeMinutes) }),
          ])}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  matchCard: { borderRadius: RADII.field, padding: SPACING.gap },
});
