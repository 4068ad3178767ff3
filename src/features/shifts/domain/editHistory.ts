import { stringifyFlatRecord } from '@/utils/json';
import type { LocalTime } from '@/utils/localTime';
import { getZonedTime } from '@/utils/timeZone';

import { getMinuteOfDay, getShiftLocalTime } from './clockTime';
import { isCorrection } from './corrections';
import { hasTips } from './netTips';
import type {
  EditEntry,
  PunchKey,
  PunchSource,
  RoleChange,
  Shift,
  ShiftTime,
  ShiftValues,
} from './shift.types';
import { areTipOutRulesEqual, listCategorySales, listItemRules } from './tipOut';

function serializeValue(value: unknown): string {
  const isUnset = value === undefined || (Array.isArray(value) && value.length === 0);
  return isUnset ? '' : JSON.stringify(value);
}

function serializePunch(time: ShiftTime, key: PunchKey): string {
  if (time.kind !== 'clock') return '';
  return serializeValue({ ...getShiftLocalTime(time, time[key]), instantMs: time[key] });
}

function serializeBreaks(time: ShiftTime): string {
  if (time.kind !== 'clock') return '';
  return serializeValue(
    time.breaks.map(({ startMs, endMs, paid }) => ({
      startMinute: getMinuteOfDay(time, startMs),
      endMinute: getMinuteOfDay(time, endMs),
      paid,
    })),
  );
}

function serializeRoleChanges(time: ShiftTime, roleChanges: readonly RoleChange[]): string {
  if (time.kind !== 'clock') return '';
  return serializeValue(
    roleChanges.map(({ startMs, roleId }) => ({
      startMinute: getMinuteOfDay(time, startMs),
      roleId,
    })),
  );
}

function serializeRecord(record: object | undefined): string {
  return record ? stringifyFlatRecord(record) : '';
}

/** The fields of a shift that have no entry of their own. A new field must be here or serialized. */
type UnrecordedField =
  // Recorded in parts, or through the amounts that they describe.
  | 'time'
  | 'tipOutItems'
  | 'tipOutOverridden'
  | 'hasUnsplitTips'
  // Facts about the record, which the user cannot edit.
  | 'id'
  | 'createdAtMs'
  | 'updatedAtMs'
  | 'startedRetroactively'
  | 'startSource'
  | 'endSource'
  | 'tipsEnteredAtMs'
  | 'hasProvisionalTips'
  | 'answeredQuestions'
  | 'importId'
  | 'beforeImport'
  | 'history';

export type EditField =
  | Exclude<keyof Shift, UnrecordedField>
  | 'start'
  | 'end'
  | 'workedMinutes'
  | 'breaks'
  | 'categorySales';

/** Maps each `EditEntry.field` to its stored value: text as typed, and anything else as JSON. */
const FIELD_SERIALIZERS: Record<EditField, (values: ShiftValues) => string> = {
  jobId: ({ jobId }) => jobId,
  roleId: ({ roleId }) => roleId,
  roleChanges: ({ time, roleChanges }) => serializeRoleChanges(time, roleChanges),
  date: ({ date }) => date,
  start: ({ time }) => serializePunch(time, 'startMs'),
  end: ({ time }) => serializePunch(time, 'endMs'),
  workedMinutes: ({ time }) => (time.kind === 'duration' ? serializeValue(time.workedMinutes) : ''),
  breaks: ({ time }) => serializeBreaks(time),
  isRestDay: ({ isRestDay }) => serializeValue(isRestDay),
  missedMealBreak: ({ missedMealBreak = false }) => serializeValue(missedMealBreak),
  missedRestBreak: ({ missedRestBreak = false }) => serializeValue(missedRestBreak),
  cashTipsCents: ({ cashTipsCents }) => serializeValue(cashTipsCents),
  cardTipsCents: ({ cardTipsCents }) => serializeValue(cardTipsCents),
  salesCents: ({ salesCents }) => serializeValue(salesCents),
  categorySales: ({ tipOutItems }) => serializeValue(listCategorySales(tipOutItems)),
  tipOutCents: ({ tipOutCents }) => serializeValue(tipOutCents),
  pool: ({ pool }) => serializeRecord(pool),
  serviceChargeCents: ({ serviceChargeCents }) => serializeValue(serviceChargeCents),
  deliveryCount: ({ deliveryCount }) => serializeValue(deliveryCount),
  distance: ({ distance }) => serializeRecord(distance),
  section: ({ section }) => section,
  notes: ({ notes }) => notes,
  photos: ({ photos }) => serializeValue(photos.map(({ id }) => id)),
};

/** The tip-out and the amounts that it is calculated from. */
const TIP_OUT_FIELDS: EditField[] = [
  'tipOutCents',
  'cashTipsCents',
  'cardTipsCents',
  'salesCents',
  'categorySales',
  'pool',
];

export function isEditField(field: string): field is EditField {
  return Object.keys(FIELD_SERIALIZERS).includes(field);
}

/** Returns the value that `field` had before any edit, as an `EditEntry` stores it. */
export function getOriginalValue(shift: Shift, field: EditField): string {
  const firstEntry = shift.history.find((entry) => entry.field === field);
  return firstEntry?.oldValue ?? FIELD_SERIALIZERS[field](shift);
}

/** Returns whether each of `fields` was as in `values` before any edit of `shift`. */
export function hasOriginalValues(
  shift: Shift,
  values: ShiftValues,
  fields: readonly EditField[],
): boolean {
  return fields.every(
    (field) => getOriginalValue(shift, field) === FIELD_SERIALIZERS[field](values),
  );
}

/** Returns whether the user has changed the saved `shift`. A change by an import does not count. */
export function hasEdits({ history }: Pick<Shift, 'history'>): boolean {
  return history.some(({ importId, isWhileRunning }) => !importId && !isWhileRunning);
}

/** Returns whether a value of `shift` was changed after it had been entered. */
export function hasCorrections({ history }: Pick<Shift, 'history'>): boolean {
  return history.some((entry) => entry.isCorrection);
}

/** Lists one entry for each field that differs. */
export function listEditEntries(
  oldValues: ShiftValues,
  newValues: ShiftValues,
  editedAtMs: number,
): EditEntry[] {
  return Object.entries(FIELD_SERIALIZERS)
    .map(([field, serializeField]) => ({
      editedAtMs,
      field,
      oldValue: serializeField(oldValues),
      newValue: serializeField(newValues),
    }))
    .filter(({ oldValue, newValue }) => oldValue !== newValue)
    .map((entry) => ({ ...entry, isCorrection: isCorrection(entry) }));
}

/** Raising a total of running tips adds the tips that are missing, and so corrects nothing. */
function completesProvisionalTips(shift: Shift, { field, oldValue, newValue }: EditEntry): boolean {
  const isTipField = field === 'cashTipsCents' || field === 'cardTipsCents';
  return shift.hasProvisionalTips === true && isTipField && Number(newValue) > Number(oldValue);
}

/**
 * Returns `shift` with `values`, and one more history entry for each field that differs. `importId`
 * identifies the import that makes the edit, if the user does not.
 */
export function applyShiftEdit(
  shift: Shift,
  values: ShiftValues,
  editedAtMs: number,
  importId?: string,
): Shift {
  const editedShift = { ...shift, ...values };
  const entries = listEditEntries(shift, editedShift, editedAtMs).map((entry) => ({
    ...entry,
    isCorrection: entry.isCorrection && !completesProvisionalTips(shift, entry),
    ...(importId && { importId }),
  }));
  const isEdited = (...fields: EditField[]): boolean =>
    fields.some((field) => entries.some((entry) => entry.field === field));
  const source: PunchSource = { kind: importId ? 'import' : 'manual', enteredAtMs: editedAtMs };
  const { tipOutItems, tipOutOverridden } = shift;
  const keepsTipOut =
    !isEdited(...TIP_OUT_FIELDS) &&
    areTipOutRulesEqual(listItemRules(tipOutItems), listItemRules(values.tipOutItems));
  const addsFirstTips = hasTips(values) && !hasTips(shift);
  return {
    ...editedShift,
    ...(keepsTipOut && { tipOutItems, tipOutOverridden }),
    startSource: isEdited('start', 'workedMinutes') ? source : shift.startSource,
    endSource: isEdited('end', 'workedMinutes') ? source : shift.endSource,
    tipsEnteredAtMs: shift.tipsEnteredAtMs ?? (addsFirstTips ? editedAtMs : undefined),
    updatedAtMs: entries.length > 0 ? editedAtMs : shift.updatedAtMs,
    history: [...shift.history, ...entries],
  };
}

/** Returns a creation or edit time in the shift's zone. An hours-only shift uses `deviceTimeZone`. */
export function getHistoryLocalTime(
  { time }: Pick<Shift, 'time'>,
  instantMs: number,
  deviceTimeZone: string,
): LocalTime {
  return getZonedTime(instantMs, time.kind === 'clock' ? time.timeZone : deviceTimeZone);
}
