import { listCaseFiles, toCents, toJob, toPayItems, toShifts } from '@test/operations/caseFiles';

import { calculatePay } from '@/features/pay/domain/calculatePay';

describe.each(listCaseFiles('pay-cases'))('$fileName', ({ cases }) => {
  for (const payCase of cases) {
    it(payCase.title, () => {
      const { expected } = payCase;

      const pay = calculatePay({
        job: toJob(payCase),
        shifts: toShifts(payCase),
        payItems: toPayItems(payCase),
        range: payCase.period,
      });

      expect(pay).toMatchObject({
        workedMinutes: expected.workedMinutes ?? 0,
        tier1OvertimeMinutes: expected.tier1OvertimeMinutes ?? 0,
        tier2OvertimeMinutes: expected.tier2OvertimeMinutes ?? 0,
        shortfallCents: toCents(expected.shortfall ?? 0),
      });
      // The expected gross is rounded once, and each line may add half a cent of rounding.
      const errorCents = Math.abs(pay.grossCents - toCents(expected.gross ?? 0));
      expect(errorCents).toBeLessThanOrEqual(pay.lines.length / 2);
    });
  }
});
