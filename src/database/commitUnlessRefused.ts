import type { Changes, Database, RecordQuery } from './database.types';

/**
 * Commits the result of `getOutcome`, or resolves to it if it is the reason for a refusal. The
 * validation therefore runs inside the commit, where no other write can come between.
 */
export async function commitUnlessRefused<Reason extends string>(
  database: Database,
  getOutcome: RecordQuery<Changes | Reason>,
): Promise<Reason | undefined> {
  let reason: Reason | undefined;
  await database.commit((records) => {
    const outcome = getOutcome(records);
    if (typeof outcome !== 'string') return outcome;
    reason = outcome;
    return {};
  });
  return reason;
}
