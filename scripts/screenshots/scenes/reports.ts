import type { Scenes } from '../driver';

export const scenes: Scenes = {
  reports: async ({ runDevAction, pressControl, t }) => {
    await runDevAction('Load shifts and pay stubs');
    await runDevAction('Grant Pro');
    await pressControl(t('today.quickActions.Reports'));
  },
  'reports-claim-details': async ({ runDevAction, pressControl, t }) => {
    await runDevAction('Load shifts and pay stubs');
    await runDevAction('Grant Pro');
    await pressControl(t('today.quickActions.Reports'));
    await pressControl(t('reports.claim.share'));
  },
};
