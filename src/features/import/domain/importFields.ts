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
  'tipIn',
  'netTips',
  'sales',
  'notes',
  'section',
  'job',
  'role',
  'worker',
  'timeRange',
  'regularHours',
  'overtimeHours',
  'doubleTimeHours',
  'minutes',
  'unpaidBreaks',
  'breakMinutes',
  'breakStart',
  'breakEnd',
  'breakName',
  'endDate',
  'dayOfMonth',
  'month',
  'year',
  'poolShare',
  'serviceCharge',
  'gratuity',
  'deliveries',
  'miles',
  'kilometers',
] as const;

/** Fields that only Shiftjar's own export has. */
const EXPORT_ONLY_FIELDS = [
  'currency',
  'entryKind',
  'payoutShare',
  'roleChanges',
  'missedMealBreak',
  'missedRestBreak',
  'unsplitTips',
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

/** Several columns can have one of these fields. Amounts are added, and names are joined. */
export const ADDITIVE_FIELDS: readonly ImportField[] = [
  'tips',
  'cashTips',
  'cardTips',
  'tipOut',
  'tipIn',
  'netTips',
  'sales',
  'worker',
];

export const HOURS_FIELDS: readonly ImportField[] = [
  'hours',
  'regularHours',
  'overtimeHours',
  'doubleTimeHours',
];

/** One of these columns gives a shift its length. `end` needs `start`. */
export const LENGTH_FIELDS: readonly ImportField[] = [
  'end',
  'timeRange',
  'hours',
  'regularHours',
  'minutes',
];

/** These describe a whole line, so every shift on the line gets them. */
export const LABEL_FIELDS: readonly ImportField[] = ['job', 'role', 'worker', 'section', 'notes'];

/** In the order of a day. */
export const PUNCH_FIELDS: readonly ImportField[] = ['start', 'breakStart', 'breakEnd', 'end'];

export const CLOCK_TIME_FIELDS: readonly ImportField[] = ['timeRange', ...PUNCH_FIELDS];

export const TIP_FIELDS: readonly ImportField[] = [
  'tips',
  'cashTips',
  'cardTips',
  'tipIn',
  'netTips',
  'poolShare',
];
