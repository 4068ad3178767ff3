import { buildJob } from '@test/builders/jobs';
import { buildHoursShift, buildShift, buildTimedShift } from '@test/builders/shifts';
import { exportRecords, previewCsv } from '@test/operations/csvImport';
import fc from 'fast-check';
import Papa from 'papaparse';

import { applyShiftEdit } from '@/features/shifts/domain/editHistory';
import { compareShifts, listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { addDays } from '@/utils/calendarDate';

const PROPERTY_OPTIONS = { seed: 20_270_314, numRuns: 100 };
const FIXED_HEADERS = ['Date', 'Job', 'Start', 'End', 'End date', 'Time zone', 'UTC offset'];
const JOBS = [buildJob({ roundingMinutes: 15 }), buildJob({ id: 'job-2', name: 'Café Luna' })];
const TIME_SLOTS = ['06:07-10:00', '10:00-15:22', '21:30-01:45'];

const shiftArbitrary = fc.record({
  kind: fc.constantFrom('clock', 'duration', 'unknown'),
  jobId: fc.constantFrom('job-1', 'job-2'),
  hours: fc.integer({ min: 4, max: 6 }),
  cardTipsCents: fc.constantFrom(0, 400, 500, 12_050),
  wasEdited: fc.boolean(),
});

function buildSlotShift(date, times, { kind, hours, wasEdited, ...overrides }) {
  const shift = {
    clock: buildTimedShift(date, times, overrides),
    duration: buildHoursShift(date, { hours, ...overrides }),
    unknown: buildShift({ date, time: { kind }, ...overrides }),
  }[kind];
  if (!wasEdited) return shift;
  const originalShift = buildHoursShift(addDays(date, -1), { cashTipsCents: 777 });
  return applyShiftEdit(originalShift, { ...shift, id: originalShift.id }, 1);
}

/** Up to three shifts on each of up to four days, around a clock change. */
const shiftsArbitrary = fc
  .array(fc.array(shiftArbitrary, { minLength: 1, maxLength: 3 }), { minLength: 1, maxLength: 4 })
  .map((days) =>
    days
      .flatMap((slots, dayIndex) =>
        slots.map((slot, index) =>
          buildSlotShift(addDays('2027-03-12', dayIndex), TIME_SLOTS[index], slot),
        ),
      )
      .sort(compareShifts),
  );

const cellEditsArbitrary = fc.array(
  fc.record({
    rowIndex: fc.nat(),
    columnIndex: fc.nat(),
    text: fc.oneof(fc.constant(''), fc.nat(30).map(String), fc.string()),
  }),
  { minLength: 1, maxLength: 30, size: 'max' },
);

function editCells(bytes, edits) {
  const { data: rows, meta } = Papa.parse(Buffer.from(bytes).toString(), {
    header: true,
    skipEmptyLines: true,
  });
  const headers = meta.fields.filter((header) => !FIXED_HEADERS.includes(header));
  for (const { rowIndex, columnIndex, text } of edits) {
    rows[rowIndex % rows.length][headers[columnIndex % headers.length]] = text;
  }
  return Papa.unparse(rows);
}

it('finds every shift of an unchanged export to be the same', async () => {
  await fc.assert(
    fc.asyncProperty(shiftsArbitrary, async (shifts) => {
      const bytes = await exportRecords(shifts, { jobs: JOBS });

      const { plan } = await previewCsv(bytes, { jobs: JOBS, shifts });

      expect(plan.samePairs).toHaveLength(shifts.length);
    }),
    PROPERTY_OPTIONS,
  );
}, 60_000);

it('adds no shift from an export with changed cells other than dates, times, zones and jobs', async () => {
  await fc.assert(
    fc.asyncProperty(shiftsArbitrary, cellEditsArbitrary, async (shifts, edits) => {
      const text = editCells(await exportRecords(shifts, { jobs: JOBS }), edits);

      const { plan } = await previewCsv(text, { jobs: JOBS, shifts, conflictAction: 'replace' });

      expect(plan.newRows).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
}, 60_000);

it("finds no conflict in a changed export once the file's values have been used", async () => {
  await fc.assert(
    fc.asyncProperty(shiftsArbitrary, cellEditsArbitrary, async (shifts, edits) => {
      const text = editCells(await exportRecords(shifts, { jobs: JOBS }), edits);
      const { plan } = await previewCsv(text, { jobs: JOBS, shifts, conflictAction: 'replace' });
      fc.pre(plan.refusals.size === 0);

      const { comparison } = await previewCsv(text, {
        jobs: JOBS,
        shifts: listAllShifts(plan.shiftsByMonth),
      });

      expect(comparison.conflicts).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
}, 60_000);
