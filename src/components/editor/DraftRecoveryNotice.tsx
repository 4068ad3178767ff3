import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useShiftDrafts } from '@/features/shifts/application/useShiftDrafts';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import { useFormatter } from '@/i18n/LocaleProvider';

/** Leads back to an edit that was open when the app ended. The editor saves or discards it. */
export function DraftRecoveryNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useNavigation();
  const [draft] = useShiftDrafts();
  const isVisible = useNoticeSlot('draft', draft !== undefined);
  if (!draft || !isVisible) return null;
  return (
    <Notice
      tone="caution"
      title={t('editor.draft.title')}
      message={t('editor.draft.message', {
        date: formatDate(getStartDate(draft.values.clockTime), 'weekdayMonthDay'),
      })}
      actions={[
        {
          label: t('editor.draft.open'),
          onPress: () => navigation.navigate('ShiftEditor', { mode: 'recover', draft }),
        },
      ]}
    />
  );
}
