/** The jar with clock hands. The in-app logo and every icon file are drawn from these paths. */
export const LOGO = {
  size: 48,
  lidPath: 'M15 3h18a3 3 0 0 1 0 6H15a3 3 0 0 1 0-6z',
  jarPath: 'M17 11h14a10 10 0 0 1 10 10v15a9 9 0 0 1-9 9H16a9 9 0 0 1-9-9V21a10 10 0 0 1 10-10z',
  handsPath: 'M24 20v9l6 4',
  handsWidth: 3.6,
} as const;
