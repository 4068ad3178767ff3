import type { EditEntry } from './shift.types';

/** A shift has a value for each of these from its creation. */
const ALWAYS_ENTERED_FIELDS = [
  'jobId',
  'roleId',
  'roleChanges',
  'date',
  'start',
  'end',
  'workedMinutes',
  'breaks',
];
const UNSET_VALUES = ['', '0', 'false'];

/** Returns false for the first entry of a value, such as tips after End or one more photo. */
export function isCorrection({
  field,
  oldValue,
  newValue,
}: Pick<EditEntry, 'field' | 'oldValue' | 'newValue'>): boolean {
  if (field === 'photos') return !newValue.startsWith(oldValue.slice(0, -1));
  if (field === 'categorySales') return oldValue.includes('"salesCents"');
  return ALWAYS_ENTERED_FIELDS.includes(field) || !UNSET_VALUES.includes(oldValue);
}
