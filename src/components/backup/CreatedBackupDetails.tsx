import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { CreatedBackup } from '@/features/backup/application/createBackup';
import { joinParts } from '@/utils/text';

import { OmissionsNotice } from './OmissionsNotice';
import { formatRecordCounts } from './recordCountText';

export function CreatedBackupDetails({ backup }: { backup: CreatedBackup }): ReactElement {
  const { t } = useTranslation();
  const protection = backup.file.key ? 'encrypted' : 'plain';
  return (
    <>
      <OmissionsNotice omissions={backup.manifest.omissions} />
      <ListRow
        icon={backup.file.key ? 'lock-closed-outline' : 'document-outline'}
        title={joinParts(formatRecordCounts(backup.summary, t))}
        detail={backup.fileName}
      />
      <AppText color="textMuted">
        {t('backup.create.advice')} {t(`backup.create.${protection}`)}
      </AppText>
    </>
  );
}
