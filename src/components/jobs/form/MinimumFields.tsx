import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RatePath } from '@/features/jobForm/application/jobForm.types';
import { useHasTipCredit, useJobValue } from '@/features/jobForm/application/useJobForm';
import { getMinimum } from '@/features/jobs/domain/minimumWage';
import { getRuleSet } from '@/features/regions/domain/ruleSets';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useToday } from '@/services/useClockValue';

import { JobMoneyField } from './JobFields';

interface MinimumFieldsProps {
  ratePath: RatePath;
  showsEmptyFields?: boolean;
}

/** A rate's optional amounts. One that has a value affects pay, so it is always shown. */
export function MinimumFields({
  ratePath,
  showsEmptyFields = false,
}: MinimumFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatter();
  const today = useToday();
  const ruleSet = getRuleSet(useJobValue('ruleSetId'));
  const minimum = getMinimum(ruleSet, { tipped: useJobValue('tipped') }, today);
  const showsCashFields = useHasTipCredit() && showsEmptyFields;
  const rate = useJobValue(ratePath);
  // A field stays while the user clears it to type another amount.
  const [initialRate] = useState(rate);
  const fields = [
    { name: 'minWageCents', isRelevant: showsEmptyFields, defaultCents: minimum?.minWageCents },
    {
      name: 'minCashWageCents',
      isRelevant: showsCashFields,
      defaultCents: minimum?.minPaidRateCents,
    },
    { name: 'cashWageCents', isRelevant: showsCashFields, defaultCents: undefined },
  ] as const;
  return (
    <>
      {fields
        .filter(({ name, isRelevant }) => isRelevant || initialRate[name] || rate[name])
        .map(({ name, defaultCents }) => (
          <JobMoneyField
            key={name}
            name={`${ratePath}.${name}`}
            label={t(`jobs.minimums.${name}.label`)}
            hint={t(`jobs.minimums.${name}.hint`)}
            placeholder={formatMoneyInput(defaultCents)}
          />
        ))}
    </>
  );
}
