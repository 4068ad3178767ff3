import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { devicePdfPrinter } from '@/features/reports/infrastructure/devicePdfPrinter';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///print.pdf' })),
}));

async function getPrintOptions() {
  const layout = { widthPoints: 595, heightPoints: 842, marginPoints: 40 };
  await devicePdfPrinter.printToFile('<p>Tips</p>', layout);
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
