import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useJobValue } from '@/features/jobForm/application/useJobForm';
import type { JobPrompt } from '@/features/jobForm/application/useJobSave';
import { useFormatter } from '@/i18n/LocaleProvider';

import { PayEffectDialog } from '../changes/PayEffectDialog';
import { LowerMinimumModal } from './LowerMinimumModal';
import { PayChangeModal } from './PayChangeModal';

interface JobPromptModalProps {
  prompt: JobPrompt;
  editsStoredChange?: boolean;
  onClose: () => void;
}

export function JobPromptModal({
  prompt,
  editsStoredChange = false,
  onClose,
}: JobPromptModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatHourlyRate } = useFormatter();
  const currency = useJobValue('currency');
  switch (prompt.kind) {
    case 'implausibleRate':
      return (
        <ConfirmDialog
          icon="help"
          title={t('jobs.rate.check.title')}
          message={t('jobs.rate.check.message', {
            rate: formatHourlyRate(prompt.rateCents, currency),
          })}
          confirmLabel={t('jobs.rate.check.confirm')}
          cancelLabel={t('jobs.rate.check.cancel')}
          onConfirm={prompt.onConfirm}
          onCancel={onClose}
        />
      );
    case 'currency':
      return (
        <ConfirmDialog
          icon="cash-outline"
          title={t('jobs.currency.title')}
          message={t('jobs.currency.changed', { currency })}
          confirmLabel={t('common.continue')}
          onConfirm={prompt.onConfirm}
          onCancel={onClose}
        />
      );
    case 'holidays':
      return (
        <PayEffectDialog
          newJob={prompt.job}
          icon="calendar-outline"
          title={t('regions.holidays.title')}
          message={t('jobs.changes.pastHoliday')}
          confirmLabel={t('common.continue')}
          onConfirm={async () => prompt.onConfirm()}
          onCancel={onClose}
        />
      );
    case 'change':
      return <PayChangeModal {...prompt} editsStoredChange={editsStoredChange} onClose={onClose} />;
    case 'lowRate':
      return <LowerMinimumModal {...prompt} onClose={onClose} />;
  }
}
