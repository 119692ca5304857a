/** The phone's regional preferences. */
export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code. */
  regionCode?: string;
  /** ISO 4217 code. */
  currencyCode: string;
  decimalSeparator: '.' | ',';
  uses24HourClock: boolean;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: 0 | 1 | 2 | 3 | 4 | 5 | 6;
  /** IANA name. A change invalidates every `Intl.DateTimeFormat` instance. */
  timeZone?: string;
}
