import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';
import { getPayday } from '@/features/jobs/domain/payday';
import { getPayPeriod } from '@/features/jobs/domain/payPeriod';
import { getTerms } from '@/features/jobs/domain/terms';
import { getEarnings } from '@/features/pay/application/payQueries';
import { calculateRealHourlyCents, calculateTotalCents } from '@/features/pay/domain/earnings';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';

interface MetricProps {
  icon: IconName;
  text: string;
  isHighlighted?: boolean;
}

function Metric({ icon, text, isHighlighted = false }: MetricProps): ReactElement {
  const color = isHighlighted ? 'positive' : 'textMuted';
  return (
    <Row gap={5}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant={isHighlighted ? 'detailStrong' : 'detail'} color={color}>
        {text}
      </AppText>
    </Row>
  );
}

export function PeriodSummaryCard({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatDuration, formatHourlyRate } = useFormatter();
  const period = getPayPeriod(job, useToday());
  const earnings = useFocusedRecordQuery((records) => getEarnings([job], records, period));
  if (!earnings) return <LoadingState />;
  const hasTips = getTerms(job, period.end).tipped || earnings.netTipsCents !== 0;
  const hourlyCents = calculateRealHourlyCents(earnings);

  return (
    <Card>
      <SectionLabel
        title={t('today.thisPayPeriod')}
        detail={t('today.payday', { date: formatDate(getPayday(job, period), 'monthDay') })}
      />
      <Row wrap rowGap={0} style={styles.total}>
        <AppText variant="amount">
          {formatMoney(calculateTotalCents(earnings), job.currency)}
        </AppText>
        {hasTips && (
          <AppText variant="detail" color="textMuted">
            {t('today.wagesAndTips')}
          </AppText>
        )}
      </Row>
      <Row wrap justify="space-between">
        <Metric icon="time-outline" text={formatDuration(earnings.workedMinutes)} />
        {hasTips && (
          <Metric
            icon="cash-outline"
            text={t('today.tips', { amount: formatMoney(earnings.netTipsCents, job.currency) })}
          />
        )}
        {hourlyCents !== undefined && (
          <Metric
            isHighlighted
            icon="trending-up"
            text={formatHourlyRate(hourlyCents, job.currency)}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { alignItems: 'baseline' } });
