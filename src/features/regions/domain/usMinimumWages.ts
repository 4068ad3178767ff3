import type { MinimumWage } from './ruleSet.types';

/** Hourly minimums, oldest first. A state that is absent uses the federal figures. */
export const US_MINIMUM_WAGES = {
  us: [{ effectiveFrom: '2009-07-24', minWageCents: 725, minCashWageCents: 213 }],
  'us-ca': [
    { effectiveFrom: '2024-01-01', minWageCents: 1600 },
    { effectiveFrom: '2025-01-01', minWageCents: 1650 },
    { effectiveFrom: '2026-01-01', minWageCents: 1690 },
    { effectiveFrom: '2027-01-01', minWageCents: 1740 },
  ],
  'us-ak': [
    { effectiveFrom: '2024-01-01', minWageCents: 1173 },
    { effectiveFrom: '2025-01-01', minWageCents: 1191 },
    { effectiveFrom: '2025-07-01', minWageCents: 1300 },
    { effectiveFrom: '2026-07-01', minWageCents: 1400 },
    { effectiveFrom: '2027-07-01', minWageCents: 1500 },
  ],
  'us-co': [
    { effectiveFrom: '2024-01-01', minWageCents: 1442, minCashWageCents: 1140 },
    { effectiveFrom: '2025-01-01', minWageCents: 1481, minCashWageCents: 1179 },
    { effectiveFrom: '2026-01-01', minWageCents: 1516, minCashWageCents: 1214 },
    { effectiveFrom: '2027-01-01', minWageCents: 1571, minCashWageCents: 1269 },
  ],
  'us-nv': [{ effectiveFrom: '2024-07-01', minWageCents: 1200 }],
  'us-or': [
    { effectiveFrom: '2023-07-01', minWageCents: 1420 },
    { effectiveFrom: '2024-07-01', minWageCents: 1470 },
    { effectiveFrom: '2025-07-01', minWageCents: 1505 },
    { effectiveFrom: '2026-07-01', minWageCents: 1555 },
  ],
  'us-pr': [{ effectiveFrom: '2024-07-01', minWageCents: 1050, minCashWageCents: 213 }],
  'us-ar': [{ effectiveFrom: '2026-10-30', minWageCents: 1100, minCashWageCents: 263 }],
  'us-az': [
    { effectiveFrom: '2026-10-30', minWageCents: 1515, minCashWageCents: 1215 },
    { effectiveFrom: '2027-01-01', minWageCents: 1565, minCashWageCents: 1265 },
  ],
  'us-ct': [
    { effectiveFrom: '2026-10-30', minWageCents: 1694, minCashWageCents: 638 },
    { effectiveFrom: '2027-01-01', minWageCents: 1748, minCashWageCents: 638 },
  ],
  'us-dc': [{ effectiveFrom: '2026-10-30', minWageCents: 1840, minCashWageCents: 1030 }],
  'us-de': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 223 }],
  'us-fl': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 1198 }],
  'us-hi': [{ effectiveFrom: '2026-10-30', minWageCents: 1600, minCashWageCents: 1475 }],
  'us-ia': [{ effectiveFrom: '2026-10-30', minWageCents: 725, minCashWageCents: 435 }],
  'us-id': [{ effectiveFrom: '2026-10-30', minWageCents: 725, minCashWageCents: 335 }],
  'us-il': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 900 }],
  'us-ma': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 675 }],
  'us-md': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 363 }],
  'us-me': [
    { effectiveFrom: '2026-10-30', minWageCents: 1510, minCashWageCents: 755 },
    { effectiveFrom: '2027-01-01', minWageCents: 1570, minCashWageCents: 785 },
  ],
  'us-mi': [
    { effectiveFrom: '2026-10-30', minWageCents: 1373, minCashWageCents: 549 },
    { effectiveFrom: '2027-01-01', minWageCents: 1500, minCashWageCents: 630 },
  ],
  'us-mn': [
    { effectiveFrom: '2026-10-30', minWageCents: 1141 },
    { effectiveFrom: '2027-01-01', minWageCents: 1187 },
  ],
  'us-mo': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 750 }],
  'us-mt': [
    { effectiveFrom: '2026-10-30', minWageCents: 1085 },
    { effectiveFrom: '2027-01-01', minWageCents: 1120 },
  ],
  'us-nd': [{ effectiveFrom: '2026-10-30', minWageCents: 725, minCashWageCents: 486 }],
  'us-ne': [{ effectiveFrom: '2026-10-30', minWageCents: 1500, minCashWageCents: 213 }],
  'us-nh': [{ effectiveFrom: '2026-10-30', minWageCents: 725, minCashWageCents: 327 }],
  'us-nj': [
    { effectiveFrom: '2026-10-30', minWageCents: 1592, minCashWageCents: 605 },
    { effectiveFrom: '2027-01-01', minWageCents: 1648, minCashWageCents: 661 },
  ],
  'us-nm': [{ effectiveFrom: '2026-10-30', minWageCents: 1200, minCashWageCents: 300 }],
  'us-ny': [{ effectiveFrom: '2026-10-30', minWageCents: 1600, minCashWageCents: 1070 }],
  'us-oh': [
    { effectiveFrom: '2026-10-30', minWageCents: 1100, minCashWageCents: 550 },
    { effectiveFrom: '2027-01-01', minWageCents: 1140, minCashWageCents: 570 },
  ],
  'us-pa': [{ effectiveFrom: '2026-10-30', minWageCents: 725, minCashWageCents: 283 }],
  'us-ri': [
    { effectiveFrom: '2026-10-30', minWageCents: 1600, minCashWageCents: 389 },
    { effectiveFrom: '2027-01-01', minWageCents: 1700, minCashWageCents: 389 },
  ],
  'us-sd': [
    { effectiveFrom: '2026-10-30', minWageCents: 1185, minCashWageCents: 592 },
    { effectiveFrom: '2027-01-01', minWageCents: 1230, minCashWageCents: 615 },
  ],
  'us-va': [
    { effectiveFrom: '2026-10-30', minWageCents: 1277, minCashWageCents: 213 },
    { effectiveFrom: '2027-01-01', minWageCents: 1375, minCashWageCents: 213 },
  ],
  'us-vt': [{ effectiveFrom: '2026-10-30', minWageCents: 1442, minCashWageCents: 721 }],
  'us-wa': [
    { effectiveFrom: '2026-10-30', minWageCents: 1713 },
    { effectiveFrom: '2027-01-01', minWageCents: 1773 },
  ],
  'us-wi': [{ effectiveFrom: '2026-10-30', minWageCents: 725, minCashWageCents: 233 }],
  'us-wv': [{ effectiveFrom: '2026-10-30', minWageCents: 875, minCashWageCents: 262 }],
} satisfies Record<string, MinimumWage[]>;
