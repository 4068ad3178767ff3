export interface PageLayout {
  widthPoints: number;
  heightPoints: number;
  marginPoints: number;
}

const LETTER: PageLayout = { widthPoints: 612, heightPoints: 792, marginPoints: 40 };
const A4: PageLayout = { widthPoints: 595, heightPoints: 842, marginPoints: 40 };

const LETTER_COUNTRY_CODES = new Set('BZ CA CL CO CR DO GT MX NI PA PH PR SV US VE'.split(' '));

export function getPageLayout(countryCode: string | null): PageLayout {
  return countryCode !== null && LETTER_COUNTRY_CODES.has(countryCode) ? LETTER : A4;
}
