import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { REPORT_KINDS, ReportCard } from '@/components/reports/ReportCard';
import { ReportList } from '@/components/reports/ReportList';
import { ReportPartsModal } from '@/components/reports/ReportPartsModal';
import { Button } from '@/components/ui/Button';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import { useReportSharing } from '@/features/reports/application/useReportSharing';
import type { RootScreenProps } from '@/navigation/navigation.types';

export function ReportsScreen({ route }: RootScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  const { isAllowed, runWithAccess } = useFeatureAccess('reports');
  const { progress, parts, shareReport, shareFile, cancelReport, clearParts } = useReportSharing();
  const header = <GradientHeader title={t('reports.title')} subtitle={t('reports.subtitle')} />;

  if (!isAllowed) {
    const unlockButton = <Button label={t('reports.unlock')} onPress={runWithAccess} />;
    return (
      <StackLayout header={header} footer={unlockButton}>
        {REPORT_KINDS.map((kind) => (
          <ReportCard key={kind} kind={kind} isLocked />
        ))}
      </StackLayout>
    );
  }

  const footer = progress !== undefined && (
    <TaskProgress label={t('reports.preparing')} fraction={progress} onCancel={cancelReport} />
  );
  return (
    <StackLayout header={header} footer={footer}>
      <ReportList claimJobId={route.params?.claimJobId} onShare={shareReport} />
      {parts.length > 0 && (
        <ReportPartsModal files={parts} onShare={shareFile} onClose={clearParts} />
      )}
    </StackLayout>
  );
}
