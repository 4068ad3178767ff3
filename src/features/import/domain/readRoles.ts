import type { Job } from '@/features/jobs/domain/job.types';
import type { ClockTime, RoleChange, ShiftTime } from '@/features/shifts/domain/shift.types';
import { MINUTES_PER_DAY, MS_PER_MINUTE, toLocalTime } from '@/utils/localTime';

import { findNamedRole, type RoleResolver } from './roleAssignments';
import type { RowReader } from './rowReader';
import { parseTimeCell, type TimeCell } from './timeCells';

const CHANGE_SEPARATOR_PATTERN = / \| (?=\d\d?:\d\d)/;

/** A file with no Role column can name the role in its Job column. */
export function readRoleId(row: RowReader, job: Job, roles: RoleResolver): string | undefined {
  const roleName = row.getText('role');
  if (roleName) return roles.getRoleId(job, roleName);
  const jobName = row.getText('job');
  return jobName && !row.hasColumn('role') ? findNamedRole(job, jobName)?.id : undefined;
}

/** Returns the first instant from the start of `time` at which the clock shows `cell`. */
function getInstantFromStart(time: ClockTime, cell: TimeCell): number {
  const start = toLocalTime(time.startMs, cell.offsetMinutes ?? time.startOffsetMinutes);
  const minutes = (cell.minuteOfDay - start.minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return time.startMs + minutes * MS_PER_MINUTE;
}

/** Reads `19:00 → Bartender | 22:00 → Server`. Returns undefined in a file with no such column. */
export function readRoleChanges(
  row: RowReader,
  job: Job,
  time: ShiftTime,
  roles: RoleResolver,
): RoleChange[] | undefined {
  if (!row.hasColumn('roleChanges')) return undefined;
  const text = row.getText('roleChanges');
  if (!text || time.kind !== 'clock') return [];
  const changes = text.split(CHANGE_SEPARATOR_PATTERN).map((changeText) => {
    const [timeText = '', ...nameParts] = changeText.split('→');
    const cell = parseTimeCell(timeText);
    if (!cell) throw row.createError('invalidValue', 'roleChanges');
    const roleId = roles.getRoleId(job, nameParts.join('→').trim());
    return { startMs: getInstantFromStart(time, cell), roleId };
  });
  const areInOrder = changes.every(
    ({ startMs }, index) =>
      startMs >= (changes[index - 1] ?? time).startMs && startMs <= time.endMs,
  );
  if (!areInOrder) throw row.createError('invalidRoleChange', 'roleChanges');
  return changes;
}
