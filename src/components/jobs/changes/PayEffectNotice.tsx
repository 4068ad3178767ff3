import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { PayEffect } from '@/features/jobForm/application/usePayEffect';
import { useFormatter } from '@/i18n/LocaleProvider';

/** Says by how much the pay of saved shifts changes. */
export function PayEffectNotice({ effect }: { effect: PayEffect }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { isCalculating, effectCents, currency } = effect;
  if (isCalculating || effectCents === 0) return null;

  const message =
    effectCents === undefined
      ? t('jobs.changes.payUnknown')
      : t(effectCents > 0 ? 'jobs.changes.payRises' : 'jobs.changes.payFalls', {
          amount: formatMoney(Math.abs(effectCents), currency),
        });
  return <Notice isAlert tone="caution" message={message} />;
}
