import { openDatabase } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';
import JSZip from 'jszip';

import { createClaimPack } from '@/features/reports/application/claim/claimPack';
import { createLocale } from '@/i18n/locale';

/** Creates a `ReportContext` from the options of `createTestServices`. */
export async function createReportContext(options) {
  const services = await createTestServices(options);
  const records = (await openDatabase(services)).store.getState();
  const locale = createLocale(records.settings.language, services.getDeviceLocale());
  return { ...services, ...locale, records };
}

function extractText(markup) {
  return markup
    .replace(/<style>.*?<\/style>|<[^>]*>/gs, ' ')
    .replace(/&#(\d+);/g, (_entity, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ')
    .trim();
}

/** Parses a file of the fake printer into its markup, its text and the cells of its table rows. */
export function parseDocument(bytes) {
  const markup = new TextDecoder().decode(bytes);
  const rows = (markup.match(/<tr.*?<\/tr>/gs) ?? []).map((row) =>
    row.match(/<t[dh].*?<\/t[dh]>/gs).map(extractText),
  );
  return { markup, text: extractText(markup), rows };
}

export function readDocument({ files }, { uri }) {
  return parseDocument(files.contents.get(uri));
}

/** Opens a claim pack's zip, and parses its PDF. `firstPage` is the text before the page break. */
export async function readClaimPack({ files }, { uri }) {
  const zip = await JSZip.loadAsync(files.contents.get(uri), { checkCRC32: true });
  const document = parseDocument(await zip.file(/\.pdf$/)[0].async('uint8array'));
  const firstPage = extractText(document.markup.split('<div class="new-page">')[0]);
  return { zip, firstPage, ...document };
}

/** Prints the claim of `job-1` for March 2027, from the options of `createTestServices`. */
export async function printClaim(options) {
  const context = await createReportContext(options);
  const [file] = await createClaimPack(context, 'job-1', {
    start: '2027-03-01',
    end: '2027-03-31',
  });
  return readClaimPack(context, file);
}
