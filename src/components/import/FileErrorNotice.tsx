import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { ImportFileError } from '@/features/import/domain/importErrors';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '@/features/import/domain/importLimits';
import { useFormatter } from '@/i18n/LocaleProvider';

export function FileErrorNotice({ error }: { error: ImportFileError }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Notice
      tone="negative"
      title={t('importer.fileErrors.title')}
      message={t(`importer.fileErrors.${error.reason}`, {
        maxMegabytes: MAX_FILE_MEGABYTES,
        maxRows: formatNumber(MAX_ROW_COUNT),
        maxColumns: MAX_COLUMN_COUNT,
        lineNumber: error.lineNumber,
      })}
    />
  );
}
