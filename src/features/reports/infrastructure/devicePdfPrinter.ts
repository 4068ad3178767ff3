import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import type { PdfPrinter } from '../domain/pdfPrinter.types';

// Android takes margins from the document's @page rule and iOS from the `margins` option. Recent
// WebKit versions would apply both, so iOS overrides the rule.
const PLATFORM_STYLE = Platform.OS === 'ios' ? '<style>@page { margin: 0 }</style>' : '';

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html, { widthPoints, heightPoints, marginPoints }) {
    const { uri } = await printToFileAsync({
      html: html + PLATFORM_STYLE,
      width: widthPoints,
      height: heightPoints,
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // By default Android scales the document's text by the phone's font size setting.
      textZoom: 100,
    });
    return uri;
  },
};
