/** The fields that a user can assign to a column, in the order of the picker. */
export const SELECTABLE_FIELDS = [
  'date',
  'start',
  'end',
  'hours',
  'tips',
  'cashTips',
  'cardTips',
  'tipOut',
  'netTips',
  'sales',
  'notes',
  'section',
  'job',
  'role',
  'timeRange',
  'regularHours',
  'overtimeHours',
  'minutes',
  'unpaidBreaks',
  'breakMinutes',
  'breakStart',
  'breakEnd',
  'endDate',
  'poolShare',
  'serviceCharge',
  'miles',
  'kilometers',
] as const;

/** Fields that only Shiftjar's own export has. */
const EXPORT_ONLY_FIELDS = [
  'currency',
  'paidBreaks',
  'restDay',
  'tipOutRecipients',
  'poolTotal',
  'poolOwnHours',
  'poolTeamHours',
  'poolOwnPoints',
  'poolTeamPoints',
  'poolIncludesOwnTips',
  'timeZone',
  'utcOffset',
] as const;

export const IMPORT_FIELDS = [...SELECTABLE_FIELDS, ...EXPORT_ONLY_FIELDS];
export type ImportField = (typeof IMPORT_FIELDS)[number];

/** Several columns can have one of these fields. Their amounts are added. */
export const ADDITIVE_FIELDS: readonly ImportField[] = ['cashTips', 'cardTips', 'tipOut', 'sales'];

/** In the order of a day. */
export const PUNCH_FIELDS: readonly ImportField[] = ['start', 'breakStart', 'breakEnd', 'end'];

export const CLOCK_TIME_FIELDS: readonly ImportField[] = ['timeRange', ...PUNCH_FIELDS];

export const TIP_FIELDS: readonly ImportField[] = [
  'tips',
  'cashTips',
  'cardTips',
  'netTips',
  'poolShare',
];
