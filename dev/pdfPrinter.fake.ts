import type { Files } from '@/core/files.types';
import type { PdfPrinter } from '@/features/reports/domain/pdfPrinter.types';

/** Stores the document's HTML in place of a PDF. */
export function createFakePdfPrinter(files: Files): PdfPrinter {
  let fileCount = 0;
  return {
    async printToFile(html) {
      fileCount += 1;
      const uri = files.getCacheUri(`Print/${fileCount}.pdf`);
      files.writeBytes(uri, new TextEncoder().encode(html));
      return uri;
    },
  };
}
