import type { Job } from '@/features/jobs/domain/job.types';

/** Every export has these columns, in this order. */
export const STANDARD_COLUMNS = [
  'date',
  'job',
  'role',
  'start',
  'end',
  'unpaidBreaks',
  'hours',
  'wages',
  'cashTips',
  'cardTips',
  'tipOut',
  'netTips',
  'totalEarnings',
  'sales',
  'currency',
  'section',
  'notes',
] as const;

/** Each of these follows the standard columns when at least one row has a value for it. */
export const OPTIONAL_COLUMNS = [
  'entryKind',
  'entryAmount',
  'leaveHours',
  'payoutStart',
  'payoutShare',
  'roleChanges',
  'paidBreaks',
  'missedMealBreak',
  'missedRestBreak',
  'unsplitTips',
  'serviceCharge',
  'deliveries',
  'miles',
  'kilometers',
  'reimbursement',
  'restDay',
  'tipOutRecipients',
  'poolShare',
  'poolTotal',
  'poolOwnHours',
  'poolTeamHours',
  'poolOwnPoints',
  'poolTeamPoints',
  'poolIncludesOwnTips',
  'endDate',
  'timeZone',
  'utcOffset',
] as const;

export type ExportColumn = (typeof STANDARD_COLUMNS | typeof OPTIONAL_COLUMNS)[number];
export type ExportRow = Partial<Record<ExportColumn, string>>;

/** Undefined gives an empty cell. */
export interface CellFormat {
  formatCents: (cents: number | undefined) => string;
  formatDecimal: (value: number | undefined) => string;
  formatHours: (minutes: number) => string;
  formatTime: (minuteOfDay: number) => string;
  formatText: (text: string) => string;
  formatJobName: (job: Job) => string;
  trueText: string;
}
