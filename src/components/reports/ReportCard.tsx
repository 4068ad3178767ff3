import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import type { ReportGenerator } from '@/features/reports/application/report.types';
import { SPACING } from '@/theme/metrics';

export const REPORT_KINDS = ['shiftLog', 'tipReport', 'year', 'income', 'claim'] as const;

const ICONS = {
  shiftLog: 'list-outline',
  tipReport: 'receipt-outline',
  year: 'calendar-outline',
  income: 'home-outline',
  claim: 'shield-checkmark-outline',
} as const;

export interface ShareProps {
  onShare: (generateReport: ReportGenerator) => void;
}

export interface JobCardProps extends ShareProps {
  initialJob: Job;
}

interface ReportCardProps {
  kind: (typeof REPORT_KINDS)[number];
  isLocked?: boolean;
  children?: ReactNode;
}

export function ReportCard({ kind, isLocked, children }: ReportCardProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`reports.${kind}.title`);
  return (
    <Card role="group" aria-label={title} style={[styles.card, isLocked && styles.locked]}>
      <ListRow
        variant="plain"
        icon={ICONS[kind]}
        title={title}
        detail={t(`reports.${kind}.description`)}
        isLocked={isLocked}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.small },
  locked: { paddingBottom: SPACING.small },
});
