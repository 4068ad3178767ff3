import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildShift } from '@test/builders/shifts';
import { buildWeeklyStub } from '@test/builders/stubs';
import { parseInstant } from '@test/builders/times';
import { createReportContext, parseDocument } from '@test/operations/reportDocuments';
import JSZip from 'jszip';

import { getPhotoUri } from '@/features/photos/application/photoUris';

import { createClaimPack } from './claimPack';
import { getClaim, listCountedPeriods } from './claimQueries';

const MARCH = { start: '2027-03-01', end: '2027-03-31' };
const PHOTO_BYTES = Uint8Array.of(255, 216, 1, 2, 3);

/** Creates a context with one shift that has `photoIds`, of which `storedIds` have a file. */
async function createPhotoContext(photoIds, storedIds = photoIds) {
  const photos = photoIds.map((id) => ({ id, takenAtMs: parseInstant('2027-03-15 17:05') }));
  const context = await createReportContext({ shifts: [buildShift({ photos })] });
  for (const id of storedIds) {
    context.files.writeBytes(getPhotoUri(context.files, 1, id), PHOTO_BYTES);
  }
  return context;
}

async function createAndReadPack(context) {
  const { records, files } = context;
  const [job] = records.jobs;
  const claim = getClaim(job, records.shiftsByMonth, listCountedPeriods(job, records), MARCH);
  const zipFiles = await createClaimPack(context, claim);
  const zips = await Promise.all(
    zipFiles.map(({ uri }) => JSZip.loadAsync(files.contents.get(uri), { checkCRC32: true })),
  );
  const [pdf] = zips[0].file(/\.pdf$/);
  const zipNames = zipFiles.map(({ name }) => name);
  return { zips, zipNames, ...parseDocument(await pdf.async('uint8array')) };
}

async function printClaim(options) {
  return createAndReadPack(await createReportContext(options));
}

describe('the pay tables of a claim pack', () => {
  const shifts = ['2027-03-01', '2027-03-08', '2027-03-15'].map((date) => buildDatedShift(date));
  const stubs = [
    buildWeeklyStub('2027-02-28', 25_000, { tipsReceivedCents: 10_000 }),
    buildWeeklyStub('2027-03-07', 16_500),
  ];

  it('marks a period with no stub and does not count it as owed', async () => {
    const { rows } = await printClaim({ shifts, stubs });

    expect(rows.filter((cells) => cells.length > 1).slice(1, 5)).toEqual([
      ['Feb 28 – Mar 6, 2027', '8 h', '$160.00', '$150.00', '$10.00'],
      ['Mar 7 – Mar 13, 2027', '8 h', '$160.00', '$165.00', '$0.00'],
      ['Mar 14 – Mar 20, 2027', '8 h', '$160.00', 'No stub', 'Not counted'],
      ['Total with a stub', '16 h', '$320.00', '$315.00', '$10.00'],
    ]);
  });

  it('puts the worker, employer, dates and unpaid total on page one', async () => {
    const { text } = await printClaim({ shifts, stubs, settings: { workerName: 'Ana Ruiz' } });

    expect(text).toMatch(
      /Ana Ruiz .* Harbor Grill LLC Dates Feb 28 – Apr 3, 2027 .* unpaid \$10\.00 .* Contents/,
    );
  });

  it('states no unpaid or paid total when no period has a stub', async () => {
    const { text } = await printClaim({ shifts });

    expect(text).toContain('this record does not say how much is unpaid');
    expect(text).not.toMatch(/Total (that looks unpaid|with a stub)/);
  });

  it('names the likely cause of a short stub', async () => {
    const { text } = await printClaim({
      shifts: [14, 15, 16, 17, 18, 19].map((day) => buildDatedShift(`2027-03-${day}`)),
      stubs: [buildWeeklyStub('2027-03-14', 96_000)],
    });

    expect(text).toMatch(/On the stub: \$960\.00 gross It matches 8 h of overtime/);
  });

  it('lists a workweek that crosses a period boundary as one week', async () => {
    const { rows } = await printClaim({
      jobs: [buildJob({ payPeriod: 'semimonthly' })],
      shifts: [14, 15, 16, 17, 18, 19].map((day) => buildDatedShift(`2027-03-${day}`)),
    });

    expect(rows).toContainEqual(['Mar 14 – Mar 20, 2027', '48 h', '8 h', '$1,040.00', '$0.00']);
  });

  it('lists the rates before and after a raise', async () => {
    const rates = [
      { effectiveFrom: '2020-01-01', baseRateCents: 213 },
      { effectiveFrom: '2027-03-10', baseRateCents: 300 },
    ];
    const { rows } = await printClaim({ jobs: [buildJob({ rates })], shifts });

    expect(rows).toContainEqual(['Mar 1 – Mar 8, 2027', '$2.13/h', '$7.25/h', '$2.13/h']);
    expect(rows).toContainEqual(['Mar 15, 2027', '$3.00/h', '$7.25/h', '$2.13/h']);
  });
});

describe('the daily log of a claim pack', () => {
  it('shows raw times, rounded times and the creation time', async () => {
    const { text } = await printClaim({
      jobs: [buildJob({ roundingMinutes: 15 })],
      shifts: [buildShift({ start: '2027-03-15 08:53', end: '2027-03-15 17:07' })],
    });

    expect(text).toContain('8:53 AM – 5:07 PM 9:00 AM – 5:00 PM Mar 15, 2027, 8:53 AM 8 h');
  });

  it.each([
    ['Start time entered afterward', { startedRetroactively: true }],
    ['Imported from a file', { importId: 'import-1' }],
    ['Note: <b>Late</b>', { notes: '<b>Late</b>' }],
    [
      'Unpaid break 1:00 – 1:30 PM',
      { breaks: [{ start: '2027-03-15 13:00', end: '2027-03-15 13:30', paid: false }] },
    ],
  ])('shows "%s" under the shift', async (expectedDetail, values) => {
    const { rows } = await printClaim({ shifts: [buildShift(values)] });

    expect(rows).toContainEqual([expectedDetail]);
  });

  it('lists each edit with its time', async () => {
    const editedAtMs = parseInstant('2027-03-16 08:00');
    const history = [{ editedAtMs, field: 'cashTipsCents', oldValue: '4000', newValue: '5500' }];
    const { text } = await printClaim({ shifts: [buildShift({ history })] });

    expect(text).toContain('Mar 16, 2027, 8:00 AM Cash tips $40.00 $55.00');
  });
});

describe('the photos of a claim pack', () => {
  it('stores a photo unchanged under the name in the index', async () => {
    const { zips, text } = await createAndReadPack(await createPhotoContext(['slip']));

    const [fileName] = text.match(/\S+\.jpg/);
    expect(await zips[0].file(`photos/${fileName}`).async('uint8array')).toEqual(PHOTO_BYTES);
  });

  it('reports a photo whose file is missing', async () => {
    const { text } = await createAndReadPack(await createPhotoContext(['slip'], []));

    expect(text).toContain('No longer on the phone');
  });

  it('starts a second, numbered zip past 100 MB of photos', async () => {
    const context = await createPhotoContext(['first', 'second', 'third']);
    context.files.getSizeBytes = () => 50_000_000;

    const { zips, zipNames } = await createAndReadPack(context);

    expect(zips.map((zip) => zip.file(/\.jpg$/).length)).toEqual([2, 1]);
    expect(zipNames[1]).toBe('Claim-pack-Harbor-Grill-LLC-2027-02-28-2027-04-03-Part-2-of-2.zip');
  });

  it('rejects when cancelled while the zip is written', async () => {
    const context = await createPhotoContext(['first', 'second', 'third']);
    const controller = new AbortController();
    const onProgress = (fraction) => fraction >= 0.5 && controller.abort();

    await expect(
      createAndReadPack({ ...context, signal: controller.signal, onProgress }),
    ).rejects.toThrow('aborted');
  });

  it('rejects when the zip cannot be written', async () => {
    const context = await createPhotoContext(['slip']);
    context.files.openForWriting = () => ({
      write() {
        throw new Error('ENOSPC');
      },
      close() {},
    });

    await expect(createAndReadPack(context)).rejects.toThrow('ENOSPC');
  });
});

it('lists both values of a meal deduction that changed inside the range', async () => {
  const termChanges = [{ effectiveFrom: '2027-03-10', mealDeductionCents: 200 }];
  const jobs = [buildJob({ mealDeductionCents: 100, termChanges })];

  const { text } = await printClaim({ jobs, shifts: [buildShift()] });

  expect(text).toMatch(/Until Mar 9, 2027: \$1\.00 a shift\sThen: \$2\.00 a shift/);
});
