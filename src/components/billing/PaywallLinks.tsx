import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type Policy, PolicyModal } from '@/components/settings/PolicyModal';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useServices } from '@/core/ServicesContext';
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
    if (url) openUrl(url).catch(() => setSummaryPolicy(policy));
    else setSummaryPolicy(policy);
  }

  return (
    <Row wrap justify="center" style={styles.links}>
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
    </Row>
  );
}

const styles = StyleSheet.create({ links: { columnGap: SPACING.screen, rowGap: 0 } });
