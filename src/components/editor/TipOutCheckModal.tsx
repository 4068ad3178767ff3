import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, type ConfirmDialogProps } from '@/components/ui/ConfirmDialog';
import { parseTipAmounts } from '@/features/shifts/application/parseShiftForm';
import { useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { useFormatter } from '@/i18n/LocaleProvider';

interface TipOutCheckModalProps extends Pick<ConfirmDialogProps, 'onConfirm' | 'onCancel'> {
  currency: string;
}

export function TipOutCheckModal({
  currency,
  ...dialogProps
}: TipOutCheckModalProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const tipOutCents = useShiftFormValue((values) => parseTipAmounts(values).tipOutCents);
  return (
    <ConfirmDialog
      {...dialogProps}
      icon="help"
      title={t('jobs.rate.check.title')}
      message={t('editor.tipOut.check', { amount: formatMoney(tipOutCents, currency) })}
      confirmLabel={t('jobs.rate.check.confirm')}
      cancelLabel={t('jobs.rate.check.cancel')}
    />
  );
}
