import type { MinimumWage } from './ruleSet.types';

/** Hourly minimums, oldest first. docs/pay-rules.md shows how daily and monthly ones convert. */
export const INTERNATIONAL_MINIMUM_WAGES = {
  'ca-on': [
    { effectiveFrom: '2025-10-01', minWageCents: 1760 },
    { effectiveFrom: '2026-10-01', minWageCents: 1795 },
  ],
  'ca-bc': [
    { effectiveFrom: '2025-06-01', minWageCents: 1785 },
    { effectiveFrom: '2026-06-01', minWageCents: 1825 },
  ],
  'ca-ab': [{ effectiveFrom: '2026-01-01', minWageCents: 1500 }],
  'ca-qc': [
    { effectiveFrom: '2024-05-01', minWageCents: 1575 },
    { effectiveFrom: '2025-05-01', minWageCents: 1610 },
    { effectiveFrom: '2026-05-01', minWageCents: 1660 },
  ],
  'ca-qc-tipped': [
    { effectiveFrom: '2024-05-01', minWageCents: 1260 },
    { effectiveFrom: '2025-05-01', minWageCents: 1290 },
    { effectiveFrom: '2026-05-01', minWageCents: 1330 },
  ],
  gb: [
    { effectiveFrom: '2024-04-01', minWageCents: 1144 },
    { effectiveFrom: '2025-04-01', minWageCents: 1221 },
    { effectiveFrom: '2026-04-01', minWageCents: 1271 },
    { effectiveFrom: '2027-04-01', minWageCents: 1321 },
  ],
  ie: [
    { effectiveFrom: '2024-01-01', minWageCents: 1270 },
    { effectiveFrom: '2025-01-01', minWageCents: 1350 },
    { effectiveFrom: '2026-01-01', minWageCents: 1415 },
    { effectiveFrom: '2027-01-01', minWageCents: 1494 },
  ],
  au: [{ effectiveFrom: '2026-07-01', minWageCents: 2574 }],
  nz: [
    { effectiveFrom: '2025-04-01', minWageCents: 2350 },
    { effectiveFrom: '2026-04-01', minWageCents: 2395 },
  ],
  mx: [{ effectiveFrom: '2026-01-01', minWageCents: 3938 }],
  br: [{ effectiveFrom: '2026-01-01', minWageCents: 737 }],
  ar: [
    { effectiveFrom: '2026-12-01', minWageCents: 203200 },
    { effectiveFrom: '2027-01-01', minWageCents: 207100 },
    { effectiveFrom: '2027-02-01', minWageCents: 211000 },
    { effectiveFrom: '2027-03-01', minWageCents: 214800 },
    { effectiveFrom: '2027-04-01', minWageCents: 218500 },
  ],
  cl: [{ effectiveFrom: '2026-05-01', minWageCents: 307500 }],
  co: [{ effectiveFrom: '2026-07-15', minWageCents: 833764 }],
  pe: [{ effectiveFrom: '2026-10-01', minWageCents: 513 }],
  do: [{ effectiveFrom: '2026-06-01', minWageCents: 9285 }],
  za: [
    { effectiveFrom: '2025-03-01', minWageCents: 2879 },
    { effectiveFrom: '2026-03-01', minWageCents: 3023 },
  ],
} satisfies Record<string, MinimumWage[]>;
