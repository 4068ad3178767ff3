import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNoticeSlot } from '@/components/ui/NoticeSlot';
import { useFreeJobChoice } from '@/features/jobs/application/useFreeJobChoice';

/** Asks which job stays usable after the paid tier lapses. */
export function FreeJobNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const choice = useFreeJobChoice();
  const isVisible = useNoticeSlot('freeJob', choice?.isConfirmed === false);
  if (!choice || !isVisible) return null;

  return (
    <Notice
      tone="accent"
      title={t('billing.freeJob.title')}
      message={t('billing.freeJob.message', { name: choice.job.name })}
      actions={[
        { label: t('billing.freeJob.keep'), onPress: () => choice.selectJob(choice.job.id) },
        { label: t('billing.freeJob.change'), onPress: () => navigation.navigate('Jobs') },
      ]}
    />
  );
}
