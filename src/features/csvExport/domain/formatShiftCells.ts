import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { getWorkedMinutes } from '@/features/pay/domain/workedTime';
import type { Shift, ShiftValues } from '@/features/shifts/domain/shift.types';
import { sumBy } from '@/utils/collections';
import { joinParts } from '@/utils/text';

import type { CellFormat, ExportRow } from './exportColumns';
import { formatInstant, formatTimeCells } from './formatTimeCells';

type FieldFormatter = (shift: ShiftValues, format: CellFormat, job: Job) => ExportRow;

function formatFlag(flag: boolean | undefined, format: CellFormat): string {
  return flag ? format.trueText : '';
}

function formatTime(shift: ShiftValues, format: CellFormat, job: Job): ExportRow {
  const { time } = shift;
  if (time.kind === 'unknown') return {};
  const hours = format.formatHours(getWorkedMinutes(job, shift));
  return time.kind === 'clock' ? { hours, ...formatTimeCells(time, format) } : { hours };
}

function formatRoleChanges(
  { time, roleChanges }: ShiftValues,
  format: CellFormat,
  job: Job,
): ExportRow {
  if (time.kind !== 'clock') return {};
  const texts = roleChanges.map(
    ({ startMs, roleId }) =>
      `${formatInstant(time, startMs, format)} → ${getRoleName(job, roleId) ?? ''}`,
  );
  return { roleChanges: texts.join(' | ') };
}

/** The items are suggestions, so they are left out when the user paid another total. */
function formatRecipients(
  { tipOutItems, tipOutCents }: ShiftValues,
  format: CellFormat,
): ExportRow {
  if (sumBy(tipOutItems, ({ amountCents }) => amountCents) !== tipOutCents) return {};
  const texts = tipOutItems.map(({ rule, amountCents }) =>
    joinParts([rule.name, format.formatCents(amountCents)], ': '),
  );
  return { tipOutRecipients: format.formatText(texts.join(' | ')) };
}

function formatPool({ pool }: ShiftValues, format: CellFormat): ExportRow {
  if (!pool) return {};
  const ownUnits = format.formatDecimal(pool.ownUnits);
  const teamUnits = format.formatDecimal(pool.teamUnits);
  return {
    poolShare: format.formatCents(pool.shareCents),
    poolTotal: format.formatCents(pool.totalCents),
    poolIncludesOwnTips: formatFlag(pool.includesOwnTips, format),
    ...(pool.method === 'hours'
      ? { poolOwnHours: ownUnits, poolTeamHours: teamUnits }
      : { poolOwnPoints: ownUnits, poolTeamPoints: teamUnits }),
  };
}

/** Every field of a shift must be listed. Null marks one that only a backup holds. */
const FIELD_FORMATTERS: Record<keyof Shift, FieldFormatter | null> = {
  date: ({ date }) => ({ date }),
  jobId: (_, format, job) => ({
    job: format.formatText(format.formatJobName(job)),
    currency: job.currency,
  }),
  roleId: ({ roleId }, format, job) => ({
    role: format.formatText(getRoleName(job, roleId) ?? ''),
  }),
  roleChanges: formatRoleChanges,
  time: formatTime,
  isRestDay: (shift, format) => ({ restDay: formatFlag(shift.isRestDay, format) }),
  missedMealBreak: (shift, format) => ({
    missedMealBreak: formatFlag(shift.missedMealBreak, format),
  }),
  missedRestBreak: (shift, format) => ({
    missedRestBreak: formatFlag(shift.missedRestBreak, format),
  }),
  cashTipsCents: (shift, format) => ({ cashTips: format.formatCents(shift.cashTipsCents) }),
  cardTipsCents: (shift, format) => ({ cardTips: format.formatCents(shift.cardTipsCents) }),
  hasUnsplitTips: (shift, format) => ({ unsplitTips: formatFlag(shift.hasUnsplitTips, format) }),
  salesCents: (shift, format) => ({ sales: format.formatCents(shift.salesCents) }),
  tipOutCents: (shift, format) => ({ tipOut: format.formatCents(shift.tipOutCents) }),
  tipOutItems: formatRecipients,
  pool: formatPool,
  serviceChargeCents: (shift, format) => ({
    serviceCharge: format.formatCents(shift.serviceChargeCents || undefined),
  }),
  deliveryCount: (shift, format) => ({ deliveries: format.formatDecimal(shift.deliveryCount) }),
  distance: ({ distance }, format) => ({
    [distance?.unit === 'km' ? 'kilometers' : 'miles']: format.formatDecimal(distance?.value),
  }),
  section: ({ section }, format) => ({ section: format.formatText(section) }),
  notes: ({ notes }, format) => ({ notes: format.formatText(notes) }),
  tipOutOverridden: null,
  photos: null,
  id: null,
  createdAtMs: null,
  updatedAtMs: null,
  startedRetroactively: null,
  startSource: null,
  endSource: null,
  tipsEnteredAtMs: null,
  hasProvisionalTips: null,
  answeredQuestions: null,
  importId: null,
  beforeImport: null,
  history: null,
};

/** Formats the cells that hold the values of `shift`, which excludes its earnings. */
export function formatShiftCells(job: Job, shift: ShiftValues, format: CellFormat): ExportRow {
  const cells: ExportRow = {};
  for (const formatField of Object.values(FIELD_FORMATTERS)) {
    Object.assign(cells, formatField?.(shift, format, job));
  }
  return cells;
}
