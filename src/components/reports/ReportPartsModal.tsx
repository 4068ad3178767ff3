import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { ListRow } from '@/components/ui/ListRow';
import type { ReportFile } from '@/features/reports/application/report.types';

interface ReportPartsModalProps {
  files: readonly ReportFile[];
  onShare: (file: ReportFile) => void;
  onClose: () => void;
}

export function ReportPartsModal({ files, onShare, onClose }: ReportPartsModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('reports.parts.title')} onClose={onClose}>
      <AppText color="textMuted">{t('reports.parts.message')}</AppText>
      {files.map((file, index) => (
        <ListRow
          key={file.uri}
          icon="share-outline"
          title={t('reports.parts.part', { zipNumber: index + 1, zipCount: files.length })}
          onPress={() => onShare(file)}
        />
      ))}
    </BottomSheet>
  );
}
