import { useTranslation } from 'react-i18next';

import { DOCUMENT_NAMES } from '@/database/documents';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { CalendarMonth } from '@/utils/calendarDate';

interface Damage {
  months: readonly CalendarMonth[];
  documents: readonly string[];
  photoCount?: number;
}

/** Returns "shifts from March 2027, pay stubs, 2 photos", or an empty string for no damage. */
export function useDamageText({ months, documents, photoCount = 0 }: Damage): string {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const documentNames = DOCUMENT_NAMES.filter((name) => documents.includes(name));
  return [
    ...[...months].sort().map((month) => t('storage.monthShifts', { month: formatMonth(month) })),
    ...documentNames.map((name) => t(`storage.documents.${name}`)),
    ...(photoCount > 0 ? [t('backup.photoCount', { count: photoCount })] : []),
  ].join(', ');
}
