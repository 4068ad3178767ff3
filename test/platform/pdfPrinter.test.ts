import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePdfPrinter } from '@/features/reports/infrastructure/devicePdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })),
}));

function printPage() {
  const layout = { widthPoints: 595, heightPoints: 842, marginPoints: 40 };
  return devicePdfPrinter.printToFile('<p>Tips</p>', layout);
}

async function getPrintOptions() {
  await printPage();
  return printToFileAsync.mock.lastCall[0];
}

it('prints an A4 page with margins of 40 points', async () => {
  expect(await getPrintOptions()).toMatchObject({
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

it('prints text at 100% whatever the phone’s font size', async () => {
  expect((await getPrintOptions()).textZoom).toBe(100);
});

it('overrides the document’s page margin on iOS only', async () => {
  expect((await getPrintOptions()).html).toBe(
    Platform.select({
      ios: '<p>Tips</p><style>@page { margin: 0 }</style>',
      android: '<p>Tips</p>',
    }),
  );
});

describe('when a print never settles', () => {
  const hang = () => new Promise(() => {});

  beforeEach(() => {
    jest.useFakeTimers();
    printToFileAsync.mockClear().mockImplementationOnce(hang);
  });

  afterEach(async () => {
    await jest.runAllTimersAsync();
    jest.useRealTimers();
  });

  it('prints again after a minute', async () => {
    const result = printPage();

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toBe('file:///print.pdf');
  });

  it('rejects when the second attempt hangs too', async () => {
    printToFileAsync.mockImplementationOnce(hang);
    const result = printPage().catch((error) => error.message);

    await jest.advanceTimersByTimeAsync(120_000);

    expect(await result).toBe('printToFileAsync did not settle within 60000 ms');
  });

  it('starts no other print meanwhile', async () => {
    void printPage();
    void printPage();

    await jest.advanceTimersByTimeAsync(59_000);

    expect(printToFileAsync).toHaveBeenCalledTimes(1);
  });
});
