import { enterText, flushUpdates, pressControl } from '@test/actions/controls';
import { buildJob } from '@test/builders/jobs';
import { buildShift } from '@test/builders/shifts';
import { readDocument } from '@test/operations/reportDocuments';
import { openScreen, restartApp } from '@test/renderApp';
import { screen, within } from '@testing-library/react-native';

function openReports(options) {
  return openScreen('Reports', { shifts: [buildShift({ cashTipsCents: 4000 })], ...options });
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

    expect(screen.getByText('In the US it’s due by the 10th: Apr 10, 2027')).toBeOnTheScreen();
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
