import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';

const PARAGRAPH_KEYS = {
  privacy: [
    'settings.privacy.storage',
    'settings.privacy.phoneBackup',
    'settings.privacy.purchases',
  ],
  terms: ['settings.terms.renewal', 'settings.terms.lapse', 'common.disclaimer'],
} as const;

export type Policy = keyof typeof PARAGRAPH_KEYS;

interface PolicyModalProps {
  policy: Policy;
  onClose: () => void;
}

/** A summary that works offline, with a link to the hosted text when the build has its URL. */
export function PolicyModal({ policy, onClose }: PolicyModalProps): ReactElement {
  const { t } = useTranslation();
  const { billing, openUrl } = useServices();
  const [hasLinkFailed, setHasLinkFailed] = useState(false);
  const url = billing.storefront[`${policy}Url`];
  return (
    <BottomSheet title={t(`settings.${policy}.title`)} onClose={onClose}>
      {PARAGRAPH_KEYS[policy].map((key) => (
        <AppText key={key}>{t(key, { store: billing.storefront.name })}</AppText>
      ))}
      {hasLinkFailed && <Notice tone="negative" message={t('settings.linkFailed', { url })} />}
      {url ? (
        <Button
          variant="secondary"
          icon="open-outline"
          label={t('settings.readFullText')}
          onPress={() =>
            void openUrl(url).catch((error: unknown) => {
              logError('openPolicyUrl', error);
              setHasLinkFailed(true);
            })
          }
        />
      ) : null}
    </BottomSheet>
  );
}
