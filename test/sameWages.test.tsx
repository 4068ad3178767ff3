import { pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildPaidLeave } from '@test/builders/payItems';
import { buildTimedShift } from '@test/builders/shifts';
import { readDocument } from '@test/operations/reportDocuments';
import { openScreen } from '@test/renderApp';
import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { sumBy } from '@/utils/collections';

// With workdays from midnight, March has 3 h + 7 h 20 min + 4 h at 17.33, which is 248.40, and
// 100.00 of leave.
const WAGES = '$348.40';

function openMarch(screenName, now = '2027-03-31 23:30') {
  return openScreen(screenName, {
    now,
    jobs: [
      buildJob({
        rateCents: 1733,
        payPeriod: 'monthly',
        periodAnchor: '2027-01-01',
        workdayStartMinute: 0,
      }),
    ],
    shifts: [
      buildTimedShift('2027-02-28', '20:00-03:00'),
      buildTimedShift('2027-03-10', '09:00-16:20'),
      buildTimedShift('2027-03-31', '20:00-02:00'),
    ],
    payItems: [buildPaidLeave('2027-03-12', 10_000)],
  });
}

async function shareDocument(label, now) {
  const services = await openMarch('Reports', now);
  await pressControl(label);
  return readDocument(services, services.files.sharedFiles[0]);
}

describe('the wages of a month whose first and last workday split a shift', () => {
  it('are 348.40 on Pay', async () => {
    await openMarch('Pay');

    expect(screen.getByLabelText(`Wages, ${WAGES}`)).toBeOnTheScreen();
  });

  it('are 348.40 on Stats', async () => {
    await openMarch('Stats');

    expect(screen.getByLabelText(`Wages, ${WAGES}`)).toBeOnTheScreen();
  });

  it("are 348.40 in the calendar's month total", async () => {
    await openMarch('Shifts');

    await pressControl('Calendar');

    expect(screen.getByText(`2 shifts · ${WAGES} earned`)).toBeOnTheScreen();
  });

  it('are 348.40 in the shift log PDF', async () => {
    const { text } = await shareDocument('Share PDF');

    expect(text).toContain(`Expected gross wages ${WAGES}`);
  });

  it('are 348.40 in the CSV', async () => {
    const { markup: csv } = await shareDocument('Share CSV');

    const rows = Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
    expect(sumBy(rows, (row) => Math.round(row.Wages * 100))).toBe(34_840);
  });

  it('are 348.40 in the yearly report', async () => {
    const { text } = await shareDocument('Share 2027 totals');

    expect(text).toContain(`Mar 2027 2 ${WAGES}`);
  });

  it('are 348.40 in the proof of income', async () => {
    const { rows } = await shareDocument('Share proof of income', '2027-04-02 10:00');

    expect(rows.find(([month]) => month === 'March 2027')[2]).toBe(WAGES);
  });
});
