export function createBrowserPdfPrinter(_files: object): object {
  return {};
}
