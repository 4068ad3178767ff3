import { getTerms, overrideTerms } from '@/features/jobs/domain/terms';
import type { PayBreakdown } from '@/features/pay/domain/pay.types';
import type { OvertimeRules } from '@/features/regions/domain/ruleSet.types';
import { getThresholds } from '@/features/regions/domain/thresholds';
import { addDays, getWeekRange } from '@/utils/calendarDate';

import type { Scenario, ScenarioContext } from './payrollError.types';

function createScenario(
  kind: 'noOvertimePremium' | 'twoWeeksAveraged' | 'dailyOvertimeIgnored',
  expected: PayBreakdown,
  pay: PayBreakdown,
): Scenario {
  return {
    error: { kind, unpaidOvertimeMinutes: expected.overtimeMinutes - pay.overtimeMinutes },
    pay,
  };
}

/** Counts overtime over 14 days: those of a biweekly period, or else each pairing of workweeks. */
function listAveragedScenarios({
  job,
  ruleSet,
  range,
  expected,
  recalculate,
}: ScenarioContext): Scenario[] {
  const terms = getTerms(job, range.start);
  const weekStart = getWeekRange(range.start, terms.workweekStartDay).start;
  const { weeklyMinutes } = getThresholds(ruleSet, terms, weekStart);
  if (!weeklyMinutes || ruleSet.workweekDays === 14 || expected.weeks.length < 2) return [];

  const contractOvertime = terms.contractOvertime && {
    ...terms.contractOvertime,
    weeklyMinutes: 2 * weeklyMinutes,
  };
  const overtime = {
    ...ruleSet.overtime,
    weekly: [{ hours: (2 * weeklyMinutes) / 60 }],
    seventhDay: undefined,
  };
  const isBiweekly = range.end === addDays(range.start, 13);
  const anchors = isBiweekly ? [range.start] : [weekStart, addDays(weekStart, -7)];
  return anchors.map((periodAnchor) => {
    const pay = recalculate({
      job: overrideTerms(job, {
        paySchedule: { ...terms.paySchedule, periodAnchor },
        contractOvertime,
      }),
      ruleSet: { ...ruleSet, workweekDays: 14, overtime },
    });
    return createScenario('twoWeeksAveraged', expected, pay);
  });
}

/** Ignores the daily thresholds, first alone and then together with the seventh day. */
function listWeeklyOnlyScenarios({
  job,
  ruleSet,
  range,
  expected,
  recalculate,
}: ScenarioContext): Scenario[] {
  const terms = getTerms(job, range.start);
  const { tier2 } = ruleSet.overtime;
  const contractOvertime = terms.contractOvertime && {
    ...terms.contractOvertime,
    dailyMinutes: undefined,
  };
  const withoutDaily: OvertimeRules = {
    ...ruleSet.overtime,
    daily: undefined,
    consecutive: undefined,
    tier2: tier2?.per === 'workday' && tier2.counts === 'workedHours' ? undefined : tier2,
  };
  return [withoutDaily, { ...withoutDaily, seventhDay: undefined }].map((overtime) => {
    const pay = recalculate({
      job: overrideTerms(job, { contractOvertime }),
      ruleSet: { ...ruleSet, overtime },
    });
    return createScenario('dailyOvertimeIgnored', expected, pay);
  });
}

/** Lists the ways to count too little overtime. The most specific is first, and so wins a tie. */
export function listOvertimeScenarios(context: ScenarioContext): Scenario[] {
  const { ruleSet, expected, recalculate } = context;
  if (expected.overtimeMinutes === 0) return [];
  const kinds = expected.lines.map((line) => line.kind);
  const straightTimePay = recalculate({ ruleSet: { ...ruleSet, overtime: {} } });
  const straightTime = createScenario('noOvertimePremium', expected, straightTimePay);
  return [
    ...(kinds.includes('dailyOvertime') ? listWeeklyOnlyScenarios(context) : []),
    ...(kinds.includes('weeklyOvertime') ? listAveragedScenarios(context) : []),
    straightTime,
    // The stub lists the overtime hours and pays them at straight time.
    { ...straightTime, pay: { ...straightTimePay, overtimeMinutes: expected.overtimeMinutes } },
  ];
}
