import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useModalState } from '@/components/ui/useModalState';

import { type Policy, PolicyModal } from './PolicyModal';
import { ProblemReportModal } from './ProblemReportModal';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const [openPolicy, setOpenPolicy] = useState<Policy>();
  const reportModal = useModalState();
  return (
    <>
      <ListGroup title={t('settings.groups.about')}>
        <ListRow
          variant="plain"
          icon="shield-checkmark-outline"
          title={t('settings.privacy.title')}
          detail={t('settings.privacy.summary')}
          onPress={() => setOpenPolicy('privacy')}
        />
        <ListRow
          variant="plain"
          icon="document-text-outline"
          title={t('settings.terms.title')}
          detail={t('common.disclaimer')}
          onPress={() => setOpenPolicy('terms')}
        />
        <ListRow
          variant="plain"
          icon="bug-outline"
          title={t('settings.problem.title')}
          onPress={reportModal.open}
        />
        <ListRow
          variant="plain"
          icon="information-circle-outline"
          title={t('settings.version')}
          detail={Constants.expoConfig?.version}
        />
      </ListGroup>
      {openPolicy && <PolicyModal policy={openPolicy} onClose={() => setOpenPolicy(undefined)} />}
      {reportModal.isOpen && <ProblemReportModal onClose={reportModal.close} />}
    </>
  );
}
