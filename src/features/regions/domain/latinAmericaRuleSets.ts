import type { Premium, PremiumCondition, RuleSet, Threshold } from './ruleSet.types';
import { createDayPremium, createOvertimePremium, RULE_SET_DEFAULTS, SUNDAY } from './ruleSetParts';
import { createTimeWindow } from './timeWindow';

/** Six worked days earn one paid rest day. */
const PAID_REST_DAY_RATIO = 1 / 6;

/** Returns 8 hours, or `compressedHours` on a compressed schedule. */
function createDailyThreshold(compressedHours: number | null): Threshold {
  return [{ hours: 8 }, { hours: compressedHours, option: 'compressedSchedule' }];
}

/** Night overtime adds 0.75 in all: this 0.5 and the 0.25 of any overtime. */
function createColombianNightPremiums(condition: PremiumCondition): Premium[] {
  return [
    { reason: 'night', operation: 'add', value: 0.35, tiers: [0], ...condition },
    { reason: 'night', operation: 'add', value: 0.5, tiers: [1], ...condition },
  ];
}

function createColombianDayPremiums(multiplier: number, condition?: PremiumCondition): Premium[] {
  return [
    createDayPremium('holiday', multiplier, condition),
    createDayPremium('restDay', multiplier, condition),
    createDayPremium('sunday', multiplier, { ...condition, withoutOption: 'nonSundayRestDay' }),
  ];
}

export const LATIN_AMERICA_RULE_SETS: RuleSet[] = [
  {
    ...RULE_SET_DEFAULTS,
    id: 'mx',
    countryCode: 'MX',
    currency: 'MXN',
    paysOnPeriodEnd: true,
    statute: 'Ley Federal del Trabajo',
    salary: { unit: 'day', monthlyHours: 240 },
    overtime: {
      daily: createDailyThreshold(null),
      nightWorkday: {
        window: createTimeWindow(20, 6),
        limits: [
          { minNightMinutes: 1, hours: 7.5 },
          { minNightMinutes: 210, hours: 7 },
        ],
      },
      weekly: [
        { hours: 48 },
        { hours: 46, effectiveFrom: '2027-01-01' },
        { hours: 44, effectiveFrom: '2028-01-01' },
        { hours: 42, effectiveFrom: '2029-01-01' },
        { hours: 40, effectiveFrom: '2030-01-01' },
      ],
      tier2: {
        per: 'workweek',
        counts: 'overtimeHours',
        threshold: [
          { hours: 9 },
          { hours: 10, effectiveFrom: '2028-01-01' },
          { hours: 11, effectiveFrom: '2029-01-01' },
          { hours: 12, effectiveFrom: '2030-01-01' },
        ],
      },
    },
    premiums: [
      createOvertimePremium(1, 2),
      createOvertimePremium(2, 3),
      createDayPremium('restDay', 2),
      createDayPremium('holiday', 3),
      { reason: 'sunday', operation: 'add', value: 0.25, weekdays: [SUNDAY], tiers: [0] },
    ],
    paidRestDayRatio: PAID_REST_DAY_RATIO,
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'br',
    countryCode: 'BR',
    currency: 'BRL',
    usualPayPeriod: 'monthly',
    statute: 'Consolidação das Leis do Trabalho',
    salary: { unit: 'month', monthlyHours: 220 },
    overtime: {
      daily: createDailyThreshold(10),
      weekly: [
        { hours: 44 },
        { hours: 42, effectiveFrom: '2026-12-16' },
        { hours: 40, effectiveFrom: '2027-12-16' },
      ],
    },
    premiums: [
      createOvertimePremium(1, 1.5),
      createDayPremium('holiday', 2),
      createDayPremium('restDay', 2),
      // A night hour pays 20% more and lasts 52.5 minutes.
      {
        reason: 'night',
        operation: 'multiply',
        value: (1.2 * 60) / 52.5,
        window: createTimeWindow(22, 5),
      },
    ],
    hasShortNightHour: true,
    paidRestDayRatio: PAID_REST_DAY_RATIO,
    notCounted: ['restDayPayOnOvertime', 'nightDailyLimit'],
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'ar',
    countryCode: 'AR',
    currency: 'ARS',
    usualPayPeriod: 'monthly',
    statute: 'Ley de Contrato de Trabajo 20.744; Ley 11.544',
    salary: { unit: 'month', monthlyHours: 200 },
    overtime: { daily: createDailyThreshold(9), weekly: [{ hours: 48 }] },
    premiums: [
      createOvertimePremium(1, 1.5),
      createDayPremium('holiday', 2),
      createDayPremium('restDay', 2),
      createDayPremium('saturday', 2, { tiers: [1], window: createTimeWindow(13, 24) }),
      createDayPremium('sunday', 2, { tiers: [1] }),
    ],
    notCounted: ['nightDailyLimit'],
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'cl',
    countryCode: 'CL',
    currency: 'CLP',
    usualPayPeriod: 'monthly',
    paysOnPeriodEnd: true,
    statute: 'Código del Trabajo; Ley 21.561',
    salary: { unit: 'month', monthlyHours: 180 },
    overtime: {
      weekly: [
        { hours: 45 },
        { hours: 44, effectiveFrom: '2024-04-26' },
        { hours: 42, effectiveFrom: '2026-04-26' },
        { hours: 40, effectiveFrom: '2028-04-26' },
      ],
    },
    premiums: [
      createOvertimePremium(1, 1.5),
      {
        reason: 'sunday',
        operation: 'multiply',
        value: 1.3,
        weekdays: [SUNDAY],
        options: ['commerceOrServices'],
      },
    ],
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'co',
    countryCode: 'CO',
    currency: 'COP',
    usualPayPeriod: 'semimonthly',
    paysOnPeriodEnd: true,
    statute: 'Código Sustantivo del Trabajo; Ley 2101 de 2021; Ley 2466 de 2025',
    salary: { unit: 'month', monthlyHours: 210 },
    overtime: {
      daily: createDailyThreshold(9),
      weekly: [
        { hours: 47 },
        { hours: 46, effectiveFrom: '2024-07-15' },
        { hours: 44, effectiveFrom: '2025-07-15' },
        { hours: 42, effectiveFrom: '2026-07-15' },
      ],
    },
    premiums: [
      { operation: 'add', value: 0.25, tiers: [1] },
      ...createColombianNightPremiums({ window: createTimeWindow(21, 6) }),
      ...createColombianNightPremiums({
        window: createTimeWindow(19, 21),
        effectiveFrom: '2025-12-25',
      }),
      ...createColombianDayPremiums(1.75),
      ...createColombianDayPremiums(1.8, { effectiveFrom: '2025-07-01' }),
      ...createColombianDayPremiums(1.9, { effectiveFrom: '2026-07-01' }),
      ...createColombianDayPremiums(2, { effectiveFrom: '2027-07-01' }),
    ],
    paidRestDayRatio: PAID_REST_DAY_RATIO,
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'pe',
    countryCode: 'PE',
    currency: 'PEN',
    usualPayPeriod: 'monthly',
    paysOnPeriodEnd: true,
    statute: 'Decreto Supremo 007-2002-TR; Decreto Legislativo 713',
    salary: { unit: 'month', monthlyHours: 240 },
    overtime: {
      daily: createDailyThreshold(null),
      weekly: [{ hours: 48 }],
      tier2: { per: 'workday', counts: 'overtimeHours', threshold: [{ hours: 2 }] },
    },
    premiums: [
      createOvertimePremium(1, 1.25),
      createOvertimePremium(2, 1.35),
      createDayPremium('restDay', 2),
      createDayPremium('holiday', 3),
    ],
    paidRestDayRatio: PAID_REST_DAY_RATIO,
    notCounted: ['nightWageFloor'],
  },
  {
    ...RULE_SET_DEFAULTS,
    id: 'do',
    countryCode: 'DO',
    currency: 'DOP',
    usualPayPeriod: 'semimonthly',
    paysOnPeriodEnd: true,
    statute: 'Código de Trabajo, Ley 16-92',
    salary: { unit: 'month', monthlyHours: 190.64 },
    overtime: {
      daily: createDailyThreshold(null),
      weekly: [{ hours: 44 }],
      tier2: { per: 'workweek', counts: 'workedHours', threshold: [{ hours: 68 }] },
    },
    premiums: [
      createOvertimePremium(1, 1.35),
      createOvertimePremium(2, 2),
      createDayPremium('holiday', 2),
      createDayPremium('restDay', 2),
      { reason: 'night', operation: 'add', value: 0.15, window: createTimeWindow(21, 7) },
    ],
  },
];
