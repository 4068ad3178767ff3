import { type FilePrintOptions, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { logError } from '@/core/errorLog';
import { createTaskQueue } from '@/utils/scheduling';

import type { PdfPrinter } from '../domain/pdfPrinter.types';

// Android takes margins from the document's @page rule and iOS from the `margins` option. Recent
// WebKit versions would apply both, so iOS overrides the rule.
const PLATFORM_STYLE = Platform.OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';

const PRINT_TIMEOUT_MS = 60_000;

const enqueuePrint = createTaskQueue();

function printWithTimeout(options: FilePrintOptions): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync did not settle within ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    void printToFileAsync(options)
      .then(({ uri }) => resolve(uri), reject)
      .finally(() => clearTimeout(timer));
  });
}

/** On Android a print can hang forever, most often beside another one (expo#18910). */
async function printWithRetry(options: FilePrintOptions): Promise<string> {
  try {
    return await printWithTimeout(options);
  } catch (error) {
    logError('printToFile', error);
    return printWithTimeout(options);
  }
}

export const devicePdfPrinter: PdfPrinter = {
  printToFile(html, { widthPoints, heightPoints, marginPoints }) {
    const options = {
      html: html + PLATFORM_STYLE,
      width: widthPoints,
      height: heightPoints,
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // By default Android scales the document's text by the phone's font size setting.
      textZoom: 100,
    };
    return enqueuePrint(() => printWithRetry(options));
  },
};
