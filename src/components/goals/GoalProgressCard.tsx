import { type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { LoadingState } from '@/components/ui/LoadingState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { getGoalProgress } from '@/features/goals/application/goalQueries';
import type { Goal } from '@/features/goals/domain/goal.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';
import { useFocusedRecordQuery } from '@/services/useRecordQuery';
import { getMonth } from '@/utils/calendarDate';

import { useGoalTitle } from './useGoalTitle';

interface GoalProgressCardProps {
  goal: Goal;
  /** Shown below the progress. */
  children?: ReactNode;
}

export function GoalProgressCard({ goal, children }: GoalProgressCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatPercent } = useFormatter();
  const title = useGoalTitle(goal);
  const isMonthOver = goal.month < getMonth(useToday());
  const progress = useFocusedRecordQuery((records) => getGoalProgress(records, goal));
  if (!progress) return <LoadingState />;
  const { remainingCents, remainingShiftCount } = progress;
  const isReached = remainingCents === 0;

  function describeStatus(): string {
    const amount = formatMoney(remainingCents, goal.currency);
    if (isReached) return t('goals.reached');
    if (isMonthOver) return t('goals.missed', { amount });
    return remainingShiftCount === undefined
      ? t('goals.remainingAmount', { amount })
      : t('goals.remainingShifts', { count: remainingShiftCount });
  }

  return (
    <Card>
      <Row justify="space-between">
        <AppText role="heading" variant="label" color="textMuted">
          {title}
        </AppText>
        <AppText
          variant="rowAmount"
          color={isReached ? 'positive' : 'accentText'}
          style={styles.percent}
        >
          {formatPercent(progress.percent)}
        </AppText>
      </Row>
      <Row wrap gap={6} rowGap={0} style={styles.amounts}>
        <AppText variant="heading">{formatMoney(progress.earnedCents, goal.currency)}</AppText>
        <AppText variant="detail" color="textMuted">
          {t('goals.ofTarget', { amount: formatMoney(goal.targetCents, goal.currency) })}
        </AppText>
      </Row>
      <ProgressBar label={title} fraction={progress.percent / 100} />
      <AppText variant="detail" color={isReached ? 'positive' : 'textMuted'}>
        {describeStatus()}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  percent: { flexShrink: 0 },
  amounts: { alignItems: 'baseline' },
});
