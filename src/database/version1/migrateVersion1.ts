import { z } from 'zod';

import { migrateJob } from './migrateJob';
import { migrateRunningShift, migrateShift } from './migrateShift';
import { migrateStub } from './migrateStub';

const listSchema = z.array(z.unknown());
const activityLogSchema = z.looseObject({ notices: z.array(z.looseObject({})) });

function migrateActivityLog(value: unknown): object {
  const log = activityLogSchema.parse(value);
  const notices = log.notices.map((notice) =>
    notice.shift ? { ...notice, shift: migrateRunningShift(notice.shift) } : notice,
  );
  return { ...log, notices };
}

/** Converts a version 1 value to version 2. It throws a `ZodError` for a damaged value. */
export function migrateVersion1(kind: string, value: unknown): unknown {
  switch (kind) {
    case 'jobs':
      return listSchema.parse(value).map(migrateJob);
    case 'shifts':
      return listSchema.parse(value).map(migrateShift);
    case 'stubs':
      return listSchema.parse(value).map(migrateStub);
    case 'runningShift':
      return value === null ? null : migrateRunningShift(value);
    case 'activityLog':
      return migrateActivityLog(value);
    default:
      return value;
  }
}
