import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildDatedShift, buildShift } from '@test/builders/shifts';
import { readDocument } from '@test/operations/reportDocuments';
import { openScreen, restartApp } from '@test/renderApp';
import { screen, within } from '@testing-library/react-native';

function openReports(options) {
  return openScreen('Reports', { shifts: [buildShift({ cashTipsCents: 4000 })], ...options });
}

function readSharedText(services) {
  return readDocument(services, services.files.sharedFiles[0]).text;
}

function getCard(title) {
  return within(screen.getByLabelText(title));
}

/** Makes printing wait until the returned function is called. */
function pausePrinter({ pdfPrinter }) {
  const { printToFile } = pdfPrinter;
  let resumePrinter;
  const resumed = new Promise((resolve) => (resumePrinter = resolve));
  pdfPrinter.printToFile = (...parameters) => resumed.then(() => printToFile(...parameters));
  return resumePrinter;
}

describe('Reports', () => {
  it('unlocks after the trial starts', async () => {
    await openReports({ tier: 'free' });
    expect(screen.queryByLabelText('Share PDF')).toBeNull();

    await pressControl('Unlock with Shiftjar Pro');
    await pressControl(/^Try 7 days/);

    expect(await screen.findByLabelText('Share PDF')).toBeOnTheScreen();
  });

  it('says that a range has no shifts', async () => {
    await openReports({ now: '2027-05-20 10:00' });

    expect(getCard('Shift log').getByText(/^No shifts on these dates/)).toBeOnTheScreen();
  });

  it('says that the tip report is due by the 10th', async () => {
    await openReports();

    expect(screen.getByText('Like IRS Form 4070. Due by Apr 10, 2027.')).toBeOnTheScreen();
  });

  it('leaves the notes out of the shift log when their switch is off', async () => {
    const services = await openReports({ shifts: [buildShift({ notes: 'Rude manager' })] });

    await pressControl('Notes in the PDF');
    await pressControl('Share PDF');

    expect(readSharedText(services)).not.toContain('Rude manager');
  });

  it('shares a tip report by pay period outside the US', async () => {
    const services = await openReports({ jobs: [buildJob({ ruleSetId: 'ca-on' })] });

    await pressControl('By pay period');
    await pressControl('Share for Harbor Grill LLC');

    expect(readSharedText(services)).toContain('tips were received Mar 14 – Mar 20, 2027');
    expect(screen.queryByText(/4070/)).toBeNull();
  });

  it('shares a UK tax year from April 6', async () => {
    const services = await openReports({
      jobs: [buildJob({ ruleSetId: 'gb' })],
      shifts: ['2026-04-05', '2026-04-06', '2027-03-15'].map((date) => buildDatedShift(date)),
    });

    await pressControl('Tax year from Apr 6');
    await pressControl('Share 2026–2027 totals');

    expect(readSharedText(services)).toMatch(/Apr 6, 2026 – Apr 5, 2027 .* wages \$320\.00/);
  });

  it('shares a CSV of the chosen job alone', async () => {
    const services = await openReports({
      jobs: [buildJob(), buildJob({ id: 'job-2', name: 'Café Luna', employer: '' })],
      shifts: [buildShift(), buildShift({ jobId: 'job-2' })],
    });

    await pressControl('Job, All jobs');
    await pressControl('Café Luna');
    await pressControl('Share CSV');

    const { text } = readDocument(services, services.files.sharedFiles[0]);
    expect(text).toContain('Café Luna');
    expect(text).not.toContain('Harbor Grill');
  });

  it('prints the name that was saved before a restart', async () => {
    const services = await openReports();
    await pressControl(/^Your name and address/);
    await enterText('Full name', 'Ana Ruiz');
    await pressControl('Save');

    await restartApp(services);
    await pressControl('Reports');
    await pressControl('Share for Harbor Grill LLC');

    expect(readDocument(services, services.files.sharedFiles[0]).text).toContain('Ana Ruiz');
  });

  it('shares nothing after Cancel', async () => {
    const services = await openReports();
    const resumePrinter = pausePrinter(services);

    await pressControl('Share PDF');
    await pressControl('Cancel');
    await flushUpdates(resumePrinter);

    expect(services.files.sharedFiles).toEqual([]);
  });

  it('shows an error when printing fails', async () => {
    const { pdfPrinter } = await openReports();
    pdfPrinter.printToFile = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Share PDF');

    expect(screen.getByText(/^The file couldn’t be shared/)).toBeOnTheScreen();
  });

  it('keeps a shared file until the next launch', async () => {
    const services = await openReports();
    await pressControl('Share PDF');
    expect(services.files.contents.size).toBe(1);

    await restartApp(services);

    expect(services.files.contents.size).toBe(0);
  });
});
