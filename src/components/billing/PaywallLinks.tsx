import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type Policy, PolicyModal } from '@/components/settings/PolicyModal';
import { Button } from '@/components/ui/Button';
import { logError } from '@/core/errorLog';
import { useServices } from '@/services/ServicesContext';
import { SPACING } from '@/theme/metrics';

interface PaywallLinksProps {
  isRestoring: boolean;
  onRestore: () => void;
}

export function PaywallLinks({ isRestoring, onRestore }: PaywallLinksProps): ReactElement {
  const { t } = useTranslation();
  const { billing, openUrl } = useServices();
  const [summaryPolicy, setSummaryPolicy] = useState<Policy>();

  /** Shows the in-app summary when the build has no URL for `policy` or it cannot be opened. */
  function openPolicy(policy: Policy): void {
    const url = billing.storefront[`${policy}Url`];
    if (!url) return setSummaryPolicy(policy);
    openUrl(url).catch((error: unknown) => {
      logError('openPolicyUrl', error);
      setSummaryPolicy(policy);
    });
  }

  return (
    <View style={styles.links}>
      <Button
        variant="text"
        label={t('billing.restore')}
        isLoading={isRestoring}
        onPress={onRestore}
      />
      <Button variant="text" label={t('settings.terms.link')} onPress={() => openPolicy('terms')} />
      <Button
        variant="text"
        label={t('settings.privacy.link')}
        onPress={() => openPolicy('privacy')}
      />
      {summaryPolicy && (
        <PolicyModal policy={summaryPolicy} onClose={() => setSummaryPolicy(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.screen,
  },
});
