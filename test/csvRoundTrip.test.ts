import { buildJob } from '@test/builders/jobs';
import { buildBonus, buildPaidLeave, buildTipPayout } from '@test/builders/payItems';
import { buildHoursShift, buildPayRecords, buildShift } from '@test/builders/shifts';
import { parseInstant, TEST_TIME_ZONE } from '@test/builders/times';
import { exportRecords, listImportedValues, previewCsv } from '@test/operations/csvImport';

import { getEarnings } from '@/features/pay/application/payQueries';
import { createClockTime } from '@/features/shifts/domain/clockTime';
import { MS_PER_HOUR } from '@/utils/localTime';

const RANGE = { start: '2026-01-01', end: '2027-12-31' };
const CAFE = buildJob({ name: 'Café São João', roundingMinutes: 15 });
const SHIFTS = [
  buildShift({
    start: '2027-03-15 16:07',
    end: '2027-03-16 01:22',
    breaks: [
      { start: '2027-03-15 19:00', end: '2027-03-15 19:10', paid: true },
      { start: '2027-03-15 23:50', end: '2027-03-16 00:20', paid: false },
    ],
    roleId: 'name:Bar',
    roleChanges: [
      { startMs: parseInstant('2027-03-15 20:00'), roleId: 'name:Host' },
      { startMs: parseInstant('2027-03-16 00:30'), roleId: 'main' },
    ],
    missedMealBreak: true,
    missedRestBreak: true,
    cashTipsCents: 4050,
    cardTipsCents: 120_033,
    tipOutCents: 1500,
    tipOutOverridden: true,
    salesCents: 650_000,
    serviceChargeCents: 2500,
    section: 'Patio',
    notes: 'Party of 12, said "wow"\nand stayed late',
  }),
  buildHoursShift('2027-03-17', {
    hours: 7 + 1 / 3,
    cardTipsCents: 9000,
    isRestDay: true,
    hasUnsplitTips: true,
    deliveryCount: 14,
    distance: { value: 42.5, unit: 'km' },
    pool: {
      totalCents: 60_000,
      method: 'hours',
      ownUnits: 7.5,
      teamUnits: 30,
      shareCents: 15_000,
      includesOwnTips: true,
    },
    notes: '=SUM(A1:A9)',
  }),
  buildHoursShift('2027-03-18', { tipOutCents: 500, tipOutOverridden: true }),
];

function exportCsv(shifts, options) {
  return exportRecords(shifts, { jobs: [CAFE], range: RANGE, ...options });
}

async function exportAndImport(shifts, options = {}) {
  return listImportedValues(await exportCsv(shifts, options), { jobs: options.jobs ?? [CAFE] });
}

function omitMetadata({
  id,
  createdAtMs,
  updatedAtMs,
  startedRetroactively,
  startSource,
  endSource,
  tipsEnteredAtMs,
  history,
  ...values
}) {
  return values;
}

function buildClockShift(date, startMs, endMs) {
  const time = createClockTime({ startMs, endMs, timeZone: TEST_TIME_ZONE, breaks: [] });
  return buildShift({ date, time });
}

it.each([
  ['en', '.'],
  ['es', '.'],
  ['fr', ','],
  ['pt', ','],
])(
  'restores every value from a %s export with decimal "%s"',
  async (language, decimalSeparator) => {
    const values = await exportAndImport(SHIFTS, { language, decimalSeparator });

    expect(values).toEqual(SHIFTS.map(omitMetadata));
  },
);

it('restores 21 h 5 min, 446.67 in wages and 1,370.83 in net tips', async () => {
  const importedShifts = (await exportAndImport(SHIFTS)).map((values) => buildShift(values));

  expect(getEarnings([CAFE], buildPayRecords(importedShifts), RANGE)).toMatchObject({
    shiftCount: 3,
    workedMinutes: 1265,
    wagesCents: 44_667,
    netTipsCents: 137_083,
  });
});

it.each([
  ['different names', { name: '@Home Deli', currency: 'CAD' }],
  ['one name and different employers', { name: CAFE.name, employer: 'Other LLC' }],
])('returns each shift to its job when two jobs have %s', async (_description, overrides) => {
  const jobs = [CAFE, buildJob({ id: 'job-2', ...overrides })];
  const shifts = [buildShift({ jobId: 'job-2' }), buildShift()];

  expect(await exportAndImport(shifts, { jobs })).toEqual(shifts.map(omitMetadata));
});

const FIRST_0130_MS = parseInstant('2026-11-01 01:30');

it.each([
  ['in another time zone', buildShift({ timeZone: 'Asia/Manila' })],
  ['of 24 hours', buildShift({ start: '2027-03-15 09:00', end: '2027-03-16 09:00' })],
  ['from 10:00 to 12:00', buildShift({ start: '2027-03-15 10:00', end: '2027-03-15 12:00' })],
  [
    'with a break after a clock change',
    buildShift({
      start: '2027-03-13 22:00',
      end: '2027-03-14 06:00',
      breaks: [{ start: '2027-03-14 03:30', end: '2027-03-14 04:00', paid: false }],
    }),
  ],
  [
    'that ends in a repeated hour',
    buildClockShift('2026-10-31', FIRST_0130_MS - 5 * MS_PER_HOUR, FIRST_0130_MS + MS_PER_HOUR),
  ],
])('restores the instants of a shift %s', async (_description, shift) => {
  expect(await exportAndImport([shift])).toEqual([omitMetadata(shift)]);
});

it('restores the name and amount of each tip-out recipient', async () => {
  const tipOutItems = [
    { rule: { id: 'a', name: 'Bar: back', kind: 'pctSales', percent: 3 }, amountCents: 1200 },
    { rule: { id: 'b', name: '', kind: 'pctTips', percent: 5 }, amountCents: 550 },
    { rule: { id: 'c', name: 'Host', kind: 'fixed', amountCents: 300 }, amountCents: 300 },
  ];

  const [values] = await exportAndImport([buildShift({ tipOutItems, tipOutCents: 2050 })]);

  expect(values.tipOutItems.map(({ rule, amountCents }) => [rule.name, amountCents])).toEqual([
    ['Bar: back', 1200],
    ['', 550],
    ['Host', 300],
  ]);
});

it('adds nothing on the phone that made the export, whose times have seconds', async () => {
  const startMs = parseInstant('2027-03-19 09:00');
  const shifts = [...SHIFTS, buildClockShift('2027-03-19', startMs + 5000, startMs + 40_000)];

  const { plan } = await previewCsv(await exportCsv(shifts), { jobs: [CAFE], shifts });

  expect(plan).toMatchObject({ newRows: [], unreadableRows: [], conflicts: [] });
});

describe('pay items', () => {
  const payItems = [
    buildPaidLeave('2027-03-19', 16_000),
    buildBonus('2027-03-20', 5000),
    buildTipPayout({ start: '2027-03-15', end: '2027-03-21' }, 30_000),
    buildTipPayout({ start: '2027-04-01', end: '2027-04-02' }, 4000),
  ];

  it('skips their rows', async () => {
    const { plan } = await previewCsv(await exportCsv(SHIFTS, { payItems }), { jobs: [CAFE] });

    expect(plan.skippedRows.map(({ reason }) => reason)).toEqual(Array(4).fill('notShift'));
  });

  it("keeps a payout's shares out of the shifts' own tips", async () => {
    expect(await exportAndImport(SHIFTS, { payItems })).toEqual(SHIFTS.map(omitMetadata));
  });
});
