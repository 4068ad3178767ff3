import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Notice } from '@/components/ui/Notice';
import { useFreeJobChoice } from '@/features/billing/application/useFreeJobChoice';

/** Asks which job stays usable after the paid tier lapses. */
export function FreeJobNotice(): ReactElement | null {
  const { t } = useTranslation();
  const choice = useFreeJobChoice();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!choice || choice.isConfirmed) return null;

  const { job, options, selectJob } = choice;
  return (
    <>
      <Notice
        tone="accent"
        title={t('billing.freeJob.noticeTitle')}
        message={t('billing.freeJob.noticeMessage', { name: job.name })}
        actions={[
          { label: t('billing.freeJob.keep'), onPress: () => selectJob(job.id) },
          { label: t('billing.freeJob.change'), onPress: () => setIsSheetOpen(true) },
        ]}
      />
      {isSheetOpen && (
        <ChoiceSheet
          label={t('billing.freeJob.title')}
          options={options}
          value={job.id}
          onChange={selectJob}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
