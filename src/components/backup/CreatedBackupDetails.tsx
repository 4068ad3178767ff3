import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import type { CreatedBackup } from '@/features/backup/application/createBackup';
import { joinParts } from '@/utils/text';

import { OmissionsNotice } from './OmissionsNotice';
import { useBackupText } from './useBackupText';

export function CreatedBackupDetails({ backup }: { backup: CreatedBackup }): ReactElement {
  const { t } = useTranslation();
  const { listCounts } = useBackupText();
  const protection = backup.file.key ? 'encrypted' : 'plain';
  return (
    <>
      <OmissionsNotice omissions={backup.manifest.omissions} />
      <ListRow
        icon={backup.file.key ? 'lock-closed-outline' : 'document-outline'}
        title={joinParts(listCounts(backup.summary))}
        detail={backup.fileName}
      />
      <AppText color="textMuted">
        {t('backup.create.advice')} {t(`backup.create.${protection}`)}
      </AppText>
    </>
  );
}
