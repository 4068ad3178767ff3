import {
  listCaseFiles,
  toCents,
  toJob,
  toMinutes,
  toPayItems,
  toShifts,
} from '@test/operations/caseFiles';
import { buildStubRecords } from '@test/operations/stubCheck';

import { analyzeStub } from '@/features/stubs/application/stubCauses';
import { getUnpaidCents } from '@/features/stubs/domain/comparedPart';
import { stubSchema } from '@/features/stubs/domain/stub.types';

function toStub(stub, index) {
  return stubSchema.parse({
    id: `stub-${index}`,
    jobId: 'job-1',
    periodStart: stub.period.start,
    periodEnd: stub.period.end,
    grossCents: toCents(stub.gross),
    tipsOwedCents: toCents(stub.tipsOwed),
    tipsReceivedCents: toCents(stub.tipsReceived),
    otherPayCents: toCents(stub.otherPay),
    workedMinutes: toMinutes(stub.hours),
    overtimeMinutes: toMinutes(stub.overtimeHours),
    disputesTips: stub.disputesTips,
    photos: [],
    createdAtMs: index,
  });
}

describe.each(listCaseFiles('paycheck-cases'))('$fileName', ({ cases }) => {
  for (const paycheckCase of cases) {
    it(paycheckCase.title, () => {
      const job = toJob({ job: paycheckCase.job, period: paycheckCase.stubs[0].period });
      const stubs = paycheckCase.stubs.map(toStub);
      const payItems = toPayItems(paycheckCase);
      const records = buildStubRecords(toShifts(paycheckCase), stubs, { payItems });

      const results = stubs.map((stub) => {
        const { paycheck, comparison } = analyzeStub(job, records, stub);
        const [unpaidWages, unpaidTips = 0] = comparison.parts.map(getUnpaidCents);
        const { wages, tips } = paycheck;
        return { wages: wages.grossCents, tipsOwed: tips.owedCents, unpaidWages, unpaidTips };
      });

      expect(results).toEqual(
        paycheckCase.stubs.map(({ expected }) => ({
          wages: toCents(expected.wages),
          tipsOwed: toCents(expected.tipsOwed),
          unpaidWages: toCents(expected.unpaidWages),
          unpaidTips: toCents(expected.unpaidTips),
        })),
      );
    });
  }
});
