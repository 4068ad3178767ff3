import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/i18n/LocaleProvider';

interface ReimbursementNoteProps {
  amountCents: number;
  currency: string;
}

export function ReimbursementNote({
  amountCents,
  currency,
}: ReimbursementNoteProps): ReactElement | null {
  const { t, formatter } = useLocale();
  if (amountCents === 0) return null;
  return (
    <AppText variant="detail" color="textMuted" align="center">
      {t('paycheck.reimbursement', { amount: formatter.formatMoney(amountCents, currency) })}
    </AppText>
  );
}
