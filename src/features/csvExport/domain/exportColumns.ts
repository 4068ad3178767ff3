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

/** Each of these follows the standard columns when at least one shift has a value for it. */
export const OPTIONAL_COLUMNS = [
  'paidBreaks',
  'serviceCharge',
  'miles',
  'kilometers',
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
