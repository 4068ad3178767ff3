import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/core/ServicesContext';
import { useEntitlement } from '@/features/billing/application/EntitlementProvider';
import { useFormatter } from '@/i18n/LocaleProvider';
import { getZonedTime } from '@/utils/timeZone';

export function PlanStatusRow(): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatter();
  const { source, expiresAt } = useEntitlement();
  const status = source ?? 'free';

  function getDetail(): string {
    if (status === 'free') return t('billing.status.freeDetail');
    if (expiresAt === null) return t('billing.status.proDetail');
    const date = formatDate(getZonedTime(expiresAt, clock.getTimeZone()).date, 'monthDayYear');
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
