import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { getTerms } from '@/features/jobs/domain/terms';
import { calculateTotalCents } from '@/features/pay/domain/earnings';
import type { Earnings } from '@/features/pay/domain/pay.types';
import { formatClockTimes } from '@/features/shifts/application/shiftText';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { useFormatter } from '@/i18n/LocaleProvider';
import { joinParts } from '@/utils/text';

import { DateTile } from './DateTile';

export interface ShiftRowViewProps {
  shift: Shift;
  job: Job;
  earnings: Earnings;
  showsJob?: boolean;
  /** A last line, such as the text that a search matched. */
  excerpt?: string;
  onPress?: () => void;
}

/** Returns "Server, Bartender", or undefined when the only role of `shift` has no name. */
function formatRoleNames(job: Job, shift: Shift, t: TFunction): string | undefined {
  if (shift.roleChanges.length === 0) return getRoleName(job, shift.roleId);
  const roleIds = new Set([shift.roleId, ...shift.roleChanges.map(({ roleId }) => roleId)]);
  return [...roleIds].map((roleId) => getRoleName(job, roleId) ?? t('common.mainRole')).join(', ');
}

function hasTipAmounts(shift: Shift, { payoutTipsCents }: Earnings): boolean {
  const amounts = [shift.cashTipsCents, shift.cardTipsCents, shift.tipOutCents, payoutTipsCents];
  return shift.pool !== undefined || amounts.some((cents) => cents > 0);
}

/** Draws a shift from its props alone, so that the shift need not be stored. */
export function ShiftRowView({
  shift,
  job,
  earnings,
  showsJob = false,
  excerpt,
  onPress,
}: ShiftRowViewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatAmount = (cents: number): string => formatter.formatMoney(cents, job.currency);
  const hasTips = hasTipAmounts(shift, earnings);
  const lacksTips = !hasTips && getTerms(job, shift.date).tipped;

  const jobAndRoles = joinParts([showsJob ? job.name : undefined, formatRoleNames(job, shift, t)]);
  const total = formatAmount(calculateTotalCents(earnings));
  const tipsText = hasTips
    ? t('shifts.tips', { amount: formatAmount(earnings.netTipsCents) })
    : undefined;
  const detailLines = [
    shift.time.kind !== 'unknown' &&
      joinParts([
        formatClockTimes(shift.time, formatter),
        formatter.formatDuration(earnings.workedMinutes),
      ]),
    earnings.reimbursementCents > 0 &&
      t('shifts.reimbursement', { amount: formatAmount(earnings.reimbursementCents) }),
    excerpt,
  ].filter(Boolean);
  const dateText = formatter.formatDate(shift.date, 'weekdayMonthDay');

  return (
    <ListRow
      leading={<DateTile date={shift.date} jobId={job.id} />}
      title={jobAndRoles || job.name}
      detail={detailLines.join('\n')}
      accessibilityLabel={[dateText, jobAndRoles, ...detailLines, total].filter(Boolean).join(', ')}
      onPress={onPress}
      amount={total}
      amountDetail={lacksTips ? t('shifts.noTips') : tipsText}
      amountDetailColor={lacksTips ? 'accentText' : undefined}
    />
  );
}
