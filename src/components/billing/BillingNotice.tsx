import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { BillingFailure } from '@/features/billing/application/useBillingActions';
import { useServices } from '@/services/ServicesContext';
import type { Tone } from '@/theme/tones';

const FAILURE_TONES: Record<BillingFailure, Tone> = {
  pending: 'caution',
  refused: 'negative',
  unreachable: 'negative',
  restoreFailed: 'negative',
  nothingToRestore: 'accent',
};

interface BillingNoticeProps {
  failure: BillingFailure;
  actions?: readonly ButtonAction[];
}

export function BillingNotice({ failure, actions }: BillingNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { storefront } = useServices().billing;
  // Google Play refunds a purchase that the app has not acknowledged within 3 days.
  const problem =
    failure === 'pending' && storefront.name === 'Google Play' ? 'pendingOnPlay' : failure;
  const message = t(`billing.problems.${problem}`, { store: storefront.name });
  return <Notice isAlert tone={FAILURE_TONES[failure]} message={message} actions={actions} />;
}
