/** The 50 states and the District of Columbia. */
// prettier-ignore
export const US_STATE_IDS = [
  'us-ak', 'us-al', 'us-ar', 'us-az', 'us-ca', 'us-co', 'us-ct', 'us-dc', 'us-de', 'us-fl',
  'us-ga', 'us-hi', 'us-ia', 'us-id', 'us-il', 'us-in', 'us-ks', 'us-ky', 'us-la', 'us-ma',
  'us-md', 'us-me', 'us-mi', 'us-mn', 'us-mo', 'us-ms', 'us-mt', 'us-nc', 'us-nd', 'us-ne',
  'us-nh', 'us-nj', 'us-nm', 'us-nv', 'us-ny', 'us-oh', 'us-ok', 'us-or', 'us-pa', 'us-ri',
  'us-sc', 'us-sd', 'us-tn', 'us-tx', 'us-ut', 'us-va', 'us-vt', 'us-wa', 'us-wi', 'us-wv',
  'us-wy',
] as const;

export type UsStateId = (typeof US_STATE_IDS)[number];

// prettier-ignore
export type RuleSetId =
  | 'us' | UsStateId | 'us-or-manufacturing' | 'us-pr' | 'us-8-80'
  | 'ca-on' | 'ca-qc' | 'ca-bc' | 'ca-ab'
  | 'au-hospitality' | 'au-restaurant'
  | 'mx' | 'br' | 'ar' | 'cl' | 'co' | 'pe' | 'do'
  | 'ph' | 'za' | 'ae'
  | 'gb' | 'ie' | 'nz' | 'custom';
