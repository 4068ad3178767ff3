export const devicePdfPrinter = {};
