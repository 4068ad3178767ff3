import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDamageText } from '@/components/storage/useDamageText';
import { Notice } from '@/components/ui/Notice';
import type { Omissions } from '@/features/backup/domain/backupEntries';

export function OmissionsNotice({ omissions }: { omissions: Omissions }): ReactElement | null {
  const { t } = useTranslation();
  const items = useDamageText(omissions);
  if (!items) return null;
  return (
    <Notice
      tone="caution"
      title={t('backup.omissions.title')}
      message={t('backup.omissions.message', { items })}
    />
  );
}
