import { type AmbiguousTotal, hasPossibleTimeColumn } from './columnChecks';
import { hasAnyField, isColumnOf } from './columnMapping';
import { containsDate } from './dateCells';
import type { AmbiguousAmount, AmbiguousDate } from './fileConventions';
import type {
  ClockFormat,
  ColumnMapping,
  CsvTable,
  DateOrder,
  HoursFraction,
  SeparatorRole,
} from './import.types';
import { LENGTH_FIELDS, TIP_FIELDS } from './importFields';
import type { JobAssignment, JobChoices } from './jobAssignments';
import type { UnknownRole } from './roleAssignments';
import type { TimeCellInterval } from './timeCells';

/** The choices that depend only on a file's headers. */
export interface ColumnChoices {
  mapping: ColumnMapping;
  hasNoHours?: boolean;
  isHoursUnitConfirmed?: boolean;
  isTipTotalConfirmed?: boolean;
  isHoursTotalConfirmed?: boolean;
}

/** The detected columns, with the user's corrections and answers. */
export interface ImportChoices extends ColumnChoices, JobChoices {
  /** Null takes the rows of every name. */
  workerName?: string | null;
  /** The year of the first row, in a file whose dates have none. */
  firstYear?: number;
  dateOrder?: DateOrder;
  clockFormat?: ClockFormat;
  separatorRole?: SeparatorRole;
  hoursFraction?: HoursFraction;
  /** The chosen role's id by `UnknownRole.key`. */
  roleIds?: ReadonlyMap<string, string>;
}

/** What the file leaves open, whether or not the user has answered. */
export interface Ambiguities {
  assignments: JobAssignment[];
  workerNames?: string[];
  yearlessDate?: string;
  ambiguousDate?: AmbiguousDate;
  ambiguousDuration?: string;
  ambiguousTimes?: TimeCellInterval;
  ambiguousAmount?: AmbiguousAmount;
  ambiguousHours?: string;
  ambiguousTips?: AmbiguousTotal;
  ambiguousOvertime?: AmbiguousTotal;
  unknownRoles?: UnknownRole[];
}

export type ImportQuestion =
  | 'dateColumn'
  | 'timeColumn'
  | 'workerName'
  | 'firstYear'
  | 'dateOrder'
  | 'durationUnit'
  | 'clockFormat'
  | 'separatorRole'
  | 'hoursFraction'
  | 'tipTotal'
  | 'hoursTotal'
  | 'unknownJobs'
  | 'unknownRoles';

export function findColumnQuestion(
  table: CsvTable,
  { mapping, hasNoHours }: ColumnChoices,
): ImportQuestion | undefined {
  const hasDates =
    mapping.includes('date') || isColumnOf(table, mapping.indexOf('start'), containsDate);
  if (!hasDates) return 'dateColumn';
  const lengthFields = LENGTH_FIELDS.filter(
    (field) => field !== 'end' || mapping.includes('start'),
  );
  if (hasAnyField(mapping, lengthFields)) return undefined;
  if (!hasAnyField(mapping, TIP_FIELDS)) return 'timeColumn';
  return !hasNoHours && hasPossibleTimeColumn(table, mapping) ? 'timeColumn' : undefined;
}

export function findOpenQuestion(
  ambiguities: Ambiguities,
  choices: ImportChoices,
): ImportQuestion | undefined {
  const { workerNames, assignments, unknownRoles } = ambiguities;
  const isWorkerChosen =
    choices.workerName === null || workerNames?.some((name) => name === choices.workerName);
  if (workerNames && !isWorkerChosen) return 'workerName';
  if (ambiguities.yearlessDate && !choices.firstYear) return 'firstYear';
  if (ambiguities.ambiguousDate && !choices.dateOrder) return 'dateOrder';
  if (ambiguities.ambiguousDuration && !choices.isHoursUnitConfirmed) return 'durationUnit';
  if (ambiguities.ambiguousTimes && !choices.clockFormat) return 'clockFormat';
  if (ambiguities.ambiguousAmount && !choices.separatorRole) return 'separatorRole';
  if (ambiguities.ambiguousHours && !choices.hoursFraction) return 'hoursFraction';
  if (ambiguities.ambiguousTips && !choices.isTipTotalConfirmed) return 'tipTotal';
  if (ambiguities.ambiguousOvertime && !choices.isHoursTotalConfirmed) return 'hoursTotal';
  const hasUnassignedJob = assignments.some(
    ({ key, isUnknown }) => isUnknown && !choices.jobIds?.has(key),
  );
  if (hasUnassignedJob && !choices.unknownJobAction) return 'unknownJobs';
  return unknownRoles?.some(({ key }) => !choices.roleIds?.has(key)) ? 'unknownRoles' : undefined;
}
