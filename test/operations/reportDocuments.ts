import { createLocale } from '@/i18n/locale';
import { openDatabase } from '@test/storedRecords';
import { createTestServices } from '@test/testServices';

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
