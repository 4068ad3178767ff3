import { createClockTime } from '@/features/shifts/domain/clockTime';
import { addDays } from '@/utils/calendarDate';
import { MS_PER_MINUTE, toLocalTime } from '@/utils/localTime';

// `fixtures/version1Pay.json` holds the pay of the records that these functions return for
// one seed, so a change to the order or the number of their random draws invalidates it.

const ROLE_NAMES = [undefined, 'Bar', 'Host'];
const DAY_COUNT = 56;

function pickItem(random, items) {
  return items[random.nextInteger(0, items.length - 1)];
}

function pickDate(random, firstDate) {
  return addDays(firstDate, random.nextInteger(0, DAY_COUNT));
}

function generateOptional(random, probability, generateValue) {
  return random.nextBoolean(probability) ? generateValue() : undefined;
}

function generateSettings(random, { firstDate, differentialKinds, tippedProbability }) {
  const generateDifferential = (startMinute, endMinute) =>
    generateOptional(random, 0.3, () =>
      pickItem(random, differentialKinds) === 'flat'
        ? { startMinute, endMinute, kind: 'flat', amountCents: random.nextInteger(25, 900) }
        : { startMinute, endMinute, kind: 'pct', percent: random.nextInteger(5, 100) },
    );
  const payPeriod = pickItem(random, ['weekly', 'biweekly', 'semimonthly', 'monthly']);
  return {
    tipped: random.nextBoolean(tippedProbability),
    payPeriod,
    periodAnchor: pickDate(random, firstDate),
    paydayOffsetDays: random.nextInteger(payPeriod.endsWith('monthly') ? -10 : 0, 20),
    workweekStartDay: random.nextInteger(0, 6),
    roundingMinutes: pickItem(random, [0, 0, 5, 6, 15]),
    roundingMode: pickItem(random, ['nearest', 'down', 'up']),
    mealDeductionCents: pickItem(random, [0, 0, 325]),
    autoMealBreak: generateOptional(random, 0.3, () => ({ minutes: 30, afterMinutes: 360 })),
    wageSupplementPercent: generateOptional(random, 0.2, () => pickItem(random, [4, 12.07])),
    nightDifferential: generateDifferential(1320, 360),
    weekendDifferential: generateDifferential(0, 0),
    holidayDifferential: generateDifferential(0, 0),
  };
}

function generateRates(random, { firstDate, rateRangeCents, minimumRangeCents }) {
  return Array.from({ length: random.nextInteger(1, 5) }, () => ({
    role: pickItem(random, ROLE_NAMES),
    effectiveFrom: pickDate(random, firstDate),
    baseRateCents: random.nextInteger(...rateRangeCents),
    cashWageCents: generateOptional(random, 0.2, () => random.nextInteger(...rateRangeCents)),
    minWageCents: generateOptional(random, 0.3, () => random.nextInteger(...minimumRangeCents)),
    minCashWageCents: generateOptional(random, 0.1, () =>
      random.nextInteger(100, rateRangeCents[0]),
    ),
  }));
}

function generateJob(random, profile) {
  const { ruleSetId, firstDate } = profile;
  const endDates = Array.from({ length: random.nextInteger(0, 3) }, () =>
    pickDate(random, firstDate),
  );
  return {
    id: 'job-1',
    name: 'Harbor Grill',
    employer: '',
    currency: 'USD',
    ruleSetId,
    options: ['casual', 'compressedSchedule'].filter(() => random.nextBoolean(0.25)),
    rates: generateRates(random, profile),
    ...generateSettings(random, profile),
    earlierSettings: [...new Set(endDates)]
      .sort()
      .map((endDate) => ({ ...generateSettings(random, profile), endDate })),
    workdayStartMinute: generateOptional(random, 0.3, () => pickItem(random, [0, 240, 1080])),
    contractOvertime: generateOptional(random, 0.5, () => ({
      weeklyMinutes: 2340,
      multiplier: 1.5,
    })),
    holidays: [pickDate(random, firstDate)],
    specialHolidays: [],
    tipOutRules: [],
    tracksServiceCharge: true,
    archived: false,
  };
}

function generateShift(random, startMs, lengthMinutes) {
  const breakStartMs = startMs + 90 * MS_PER_MINUTE;
  const shiftBreak = { startMs: breakStartMs, endMs: breakStartMs + 30 * MS_PER_MINUTE };
  const time = createClockTime({
    startMs,
    endMs: startMs + lengthMinutes * MS_PER_MINUTE,
    timeZone: 'America/New_York',
    breaks: random.nextBoolean(0.3) ? [{ ...shiftBreak, paid: random.nextBoolean(0.2) }] : [],
  });
  return {
    id: `shift-${startMs}`,
    jobId: 'job-1',
    role: pickItem(random, ROLE_NAMES),
    date: toLocalTime(startMs, time.startOffsetMinutes).date,
    time: random.nextBoolean(0.15) ? { kind: 'duration', workedMinutes: lengthMinutes } : time,
    isRestDay: random.nextBoolean(0.1),
    cashTipsCents: random.nextInteger(0, 3000),
    cardTipsCents: random.nextInteger(0, 5000),
    tipOutCents: random.nextInteger(0, 2000),
    tipOutOverridden: false,
    tipOutItems: [],
    serviceChargeCents: random.nextBoolean(0.05) ? 1234 : 0,
    section: '',
    notes: '',
    photos: [],
    createdAtMs: startMs,
    updatedAtMs: startMs,
    startedRetroactively: false,
    history: [],
  };
}

/** Generates a job and eight weeks of its shifts from `profile.firstDate`, as version 1 stored them. */
export function generateVersion1Records(random, profile) {
  const job = generateJob(random, profile);
  const shifts = [];
  let startMs = Date.parse(`${profile.firstDate}T14:00Z`);
  while (startMs < Date.parse(addDays(profile.firstDate, DAY_COUNT))) {
    const lengthMinutes = random.nextInteger(180, 800);
    shifts.push(generateShift(random, startMs, lengthMinutes));
    startMs += (lengthMinutes + random.nextInteger(30, 2200)) * MS_PER_MINUTE;
  }
  return JSON.parse(JSON.stringify({ job, shifts }));
}

/** Rates between the cash minimum and the minimum, where a percentage differential would differ. */
const TIP_CREDIT_PROFILE = {
  differentialKinds: ['flat'],
  tippedProbability: 1,
  rateRangeCents: [213, 1200],
  minimumRangeCents: [425, 1100],
};
const ABOVE_MINIMUM_PROFILE = {
  differentialKinds: ['flat', 'pct'],
  tippedProbability: 0.5,
  rateRangeCents: [1740, 3500],
  minimumRangeCents: [425, 1740],
};
/** The rates are above the minimum in any currency. */
const INTERNATIONAL_PROFILE = { ...ABOVE_MINIMUM_PROFILE, rateRangeCents: [400_000, 600_000] };

const UNCORRECTED_RULE_SETS = [
  [TIP_CREDIT_PROFILE, 'us us-tx us-ky us-8-80'],
  [ABOVE_MINIMUM_PROFILE, 'us us-ca us-ak us-co us-nv us-pr us-or-manufacturing custom'],
  [INTERNATIONAL_PROFILE, 'ca-on ca-qc ca-bc gb nz au-hospitality ar cl do ph za ae'],
];

/** Generates jobs whose minimums, premiums and differentials mean the same in both versions. */
export function generateUncorrectedRecords(random, jobsPerRuleSet) {
  return UNCORRECTED_RULE_SETS.flatMap(([profile, ruleSetIds]) =>
    ruleSetIds.split(' ').flatMap((ruleSetId) =>
      Array.from({ length: jobsPerRuleSet }, () => {
        const firstDate = addDays('2026-10-01', random.nextInteger(0, 150));
        return generateVersion1Records(random, { ...profile, ruleSetId, firstDate });
      }),
    ),
  );
}
