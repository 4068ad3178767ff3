import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useFormatter } from '@/i18n/LocaleProvider';
import type { CalendarMonth } from '@/utils/calendarDate';

interface MissingShiftsNoticeProps {
  /** The damaged months that affect the content beside the notice. */
  months: readonly CalendarMonth[];
}

export function MissingShiftsNotice({ months }: MissingShiftsNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMonth } = useFormatter();
  if (months.length === 0) return null;

  const monthNames = [...months].sort().map((month) => formatMonth(month));
  return (
    <Notice
      tone="caution"
      title={t('shifts.missing.title')}
      message={t('shifts.missing.message', { months: monthNames.join(', ') })}
      actions={[
        { label: t('shifts.missing.restore'), onPress: () => navigation.navigate('Backup') },
      ]}
    />
  );
}
