import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

import { type Policy, PolicyModal } from './PolicyModal';

export function AboutGroup(): ReactElement {
  const { t } = useTranslation();
  const [openPolicy, setOpenPolicy] = useState<Policy>();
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
          icon="information-circle-outline"
          title={t('settings.version')}
          detail={Constants.expoConfig?.version}
        />
      </ListGroup>
      {openPolicy && <PolicyModal policy={openPolicy} onClose={() => setOpenPolicy(undefined)} />}
    </>
  );
}
