import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useEntitlement } from '@/features/billing/application/EntitlementProvider';
import { useInstantFormatter } from '@/i18n/useInstantFormatter';

export function PlanStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { formatInstantDate } = useInstantFormatter();
  const { source, expiresAt } = useEntitlement();
  const status = source ?? 'free';

  function getDetail(): string {
    if (status === 'free') return t('billing.status.freeDetail');
    if (expiresAt === null) return t('billing.status.proDetail');
    const date = formatInstantDate(expiresAt);
    return t(status === 'trial' ? 'billing.status.trialEnd' : 'billing.status.paidUntil', { date });
  }

  return (
    <ListRow
      variant="plain"
      icon={status === 'free' ? 'person-outline' : 'checkmark'}
      tone={status === 'free' ? 'accent' : 'positive'}
      title={t(`billing.status.${status}`)}
      detail={getDetail()}
    />
  );
}
