import type { TFunction } from 'i18next';

import type { Job } from '@/features/jobs/domain/job.types';
import { getRoleName } from '@/features/jobs/domain/roles';
import { joinParts } from '@/utils/text';

import type { JobValue } from '../domain/jobHistory';
import { describeSetting, getSettingLabel, type SettingTextContext } from './settingText';

export function getValueLabel(job: Job, value: JobValue, t: TFunction): string {
  switch (value.kind) {
    case 'setting':
      return getSettingLabel(value.name, t);
    case 'option':
      return t(`jobs.options.${value.option}.title`);
    case 'rate':
      return joinParts([t('jobs.rate.hourly'), getRoleName(job, value.roleId)]);
    case 'minimum':
      return joinParts([
        t('jobs.minimums.minWage.label'),
        value.minimum.roleId && getRoleName(job, value.minimum.roleId),
      ]);
  }
}

export function describeValue(value: JobValue, context: SettingTextContext): string {
  const { t, formatter, currency } = context;
  function formatRate(cents: number | undefined, label = ''): string | undefined {
    return cents === undefined
      ? undefined
      : joinParts([label, formatter.formatHourlyRate(cents, currency)], ' ');
  }

  switch (value.kind) {
    case 'setting':
      return describeSetting(value.name, value.terms, context) ?? t('jobs.no');
    case 'option':
      return t(value.isEnabled ? 'jobs.yes' : 'jobs.no');
    case 'rate':
      return joinParts([
        formatRate(value.rate.baseRateCents),
        formatRate(value.rate.cashWageCents, t('jobs.minimums.cashWage.label')),
      ]);
    case 'minimum':
      return (
        joinParts([
          formatRate(value.minimum.minWageCents),
          formatRate(value.minimum.minCashWageCents, t('jobs.minimums.minCashWage.label')),
        ]) || t('jobs.changes.bundledMinimum')
      );
  }
}
