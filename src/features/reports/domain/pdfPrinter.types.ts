import type { PageLayout } from './pageLayout';

export interface PdfPrinter {
  /** Prints `html` to a new file in the cache directory, and resolves to its URI. */
  printToFile(html: string, layout: PageLayout): Promise<string>;
}
