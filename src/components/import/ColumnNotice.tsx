import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { truncateCell } from '@/features/import/domain/cellText';
import { hasAnyField } from '@/features/import/domain/columnMapping';
import type { ColumnMapping } from '@/features/import/domain/import.types';
import { TIP_FIELDS } from '@/features/import/domain/importFields';
import type { ImportPlan } from '@/features/import/domain/planImport';
import { getTerms } from '@/features/jobs/domain/terms';

interface ColumnNoticeProps {
  plan: ImportPlan;
  mapping: ColumnMapping;
}

/** Warns of columns of figures that are not imported, or else of a tipped job's missing tips. */
export function ColumnNotice({
  plan: { ignoredHeaders, newRows },
  mapping,
}: ColumnNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (ignoredHeaders.length > 0) {
    const headers = ignoredHeaders.map(truncateCell).join(', ');
    return <Notice tone="caution" message={t('importer.summary.ignoredColumns', { headers })} />;
  }
  const lacksTips =
    !hasAnyField(mapping, TIP_FIELDS) &&
    newRows.some(({ job, values }) => getTerms(job, values.date).tipped);
  return lacksTips ? <Notice tone="caution" message={t('importer.summary.noTips')} /> : null;
}
