import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { RecordSummary } from '@/features/backup/domain/recordSummary';
import { useFormatter } from '@/i18n/LocaleProvider';
import { SPACING } from '@/theme/metrics';
import { joinParts } from '@/utils/text';

import { formatRecordCounts } from './recordCountText';

interface RecordSummaryCardProps {
  title: string;
  summary: RecordSummary;
}

export function RecordSummaryCard({ title, summary }: RecordSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [shiftCountText, ...otherCountTexts] = formatRecordCounts(summary, t);
  return (
    <Card accessible style={styles.card}>
      <AppText variant="label" color="textMuted">
        {title}
      </AppText>
      <AppText variant="heading">{shiftCountText}</AppText>
      <AppText variant="detail">{joinParts(otherCountTexts)}</AppText>
      {summary.lastShiftDate && (
        <AppText variant="detail" color="textMuted">
          {t('backup.restore.lastShift', {
            date: formatDate(summary.lastShiftDate, 'monthDayYear'),
          })}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: 2, padding: SPACING.gap } });
