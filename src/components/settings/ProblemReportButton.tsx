import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useModalState } from '@/components/ui/useModalState';

import { ProblemReportModal } from './ProblemReportModal';

/** For a failure that keeps the user from reaching Settings. */
export function ProblemReportButton(): ReactElement {
  const { t } = useTranslation();
  const reportModal = useModalState();
  return (
    <>
      <Button variant="text" label={t('settings.problem.title')} onPress={reportModal.open} />
      {reportModal.isOpen && <ProblemReportModal onClose={reportModal.close} />}
    </>
  );
}
