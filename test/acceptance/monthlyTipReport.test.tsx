import { pressControl } from '@test/actions/controls';
import { buildShift } from '@test/builders/shifts';
import { readDocument } from '@test/operations/reportDocuments';
import { renderApp } from '@test/renderApp';

function buildTippedShift(start, end, cashTipsCents, cardTipsCents, tipOutCents) {
  return buildShift({ start, end, cashTipsCents, cardTipsCents, tipOutCents });
}

it('the monthly tip report is a PDF whose totals are the sum of March tips', async () => {
  const services = await renderApp({
    now: '2027-04-05 10:00',
    shifts: [
      buildTippedShift('2027-02-28 20:00', '2027-03-01 02:00', 9900, 9900, 900),
      buildTippedShift('2027-03-01 17:00', '2027-03-01 23:00', 4000, 12_050, 1500),
      buildTippedShift('2027-03-31 20:00', '2027-04-01 02:00', 5525, 20_000, 2000),
      buildTippedShift('2027-04-01 17:00', '2027-04-01 23:00', 7700, 7700, 700),
    ],
  });

  await pressControl('Reports');
  await pressControl('Share for Harbor Grill LLC');

  const [file] = services.files.sharedFiles;
  expect(file.mimeType).toBe('application/pdf');
  expect(readDocument(services, file).rows.slice(1, 5)).toEqual([
    ['1', 'Cash tips received', '$95.25'],
    ['2', 'Credit and debit card tips received', '$320.50'],
    ['3', 'Tips paid out', '$35.00'],
    ['4', 'Net tips (lines 1 + 2 − 3)', '$380.75'],
  ]);
});
