export interface DeviceLocale {
  /** The BCP 47 tag that numbers and amounts follow. */
  languageTag: string;
  /** The user's languages, most preferred first. */
  languageCodes: string[];
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
