import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/core/ServicesContext';
import type { BillingProblem } from '@/features/billing/application/useBillingActions';
import type { Tone } from '@/theme/tones';

const PROBLEM_TONES: Record<BillingProblem, Tone> = {
  pending: 'caution',
  refused: 'negative',
  unreachable: 'negative',
  restoreFailed: 'negative',
  nothingToRestore: 'accent',
};

interface BillingNoticeProps {
  problem: BillingProblem;
  actions?: readonly ButtonAction[];
}

export function BillingNotice({ problem, actions }: BillingNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { storefront } = useServices().billing;
  const message = t(`billing.problems.${problem}`, { store: storefront.name });
  return <Notice isAlert tone={PROBLEM_TONES[problem]} message={message} actions={actions} />;
}
