import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { FormMoneyField } from '@/components/forms/FormFields';
import { Notice } from '@/components/ui/Notice';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ValueRow } from '@/components/ui/ValueRow';
import type { Job } from '@/features/jobs/domain/job.types';
import { listTerms } from '@/features/jobs/domain/terms';
import {
  parseGrossAmounts,
  type StubFormOutput,
  type StubFormValues,
} from '@/features/stubs/application/stubForm';
import type { Paycheck } from '@/features/stubs/domain/paycheck.types';
import {
  areTipsOwedBlank,
  getStubTipsCents,
  getStubWagesCents,
} from '@/features/stubs/domain/splitStub';
import type { Stub } from '@/features/stubs/domain/stub.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { joinParts } from '@/utils/text';

interface StubFieldProps {
  control: Control<StubFormValues, unknown, StubFormOutput>;
  job: Job;
  paycheck: Paycheck;
  stub: Stub | undefined;
}

/** The fields for the amounts in the gross that are not wages. A blank one is not 0. */
export function IncludedAmountFields({
  control,
  job,
  paycheck,
  stub,
}: StubFieldProps): ReactElement {
  const { t, formatter } = useLocale();
  const { currency } = job;
  const hasTips =
    listTerms(job, paycheck.period).some(({ tipped }) => tipped) ||
    paycheck.tips.loggedCents > 0 ||
    (stub !== undefined && getStubTipsCents(stub) > 0);
  const tipFieldNames = hasTips ? (['tipsOwed', 'tipsReceived'] as const) : [];
  const otherPayHint = joinParts(
    [
      t('stubs.form.otherPayHint'),
      paycheck.reimbursementCents > 0 && t('stubs.form.reimbursementHint'),
    ],
    ' ',
  );
  return (
    <>
      <SectionLabel title={t('stubs.form.included')} detail={t('stubs.form.optional')} />
      {stub?.unclassifiedTipsCents ? (
        <Notice
          tone="accent"
          message={t('stubs.form.unclassifiedTips', {
            amount: formatter.formatMoney(stub.unclassifiedTipsCents, currency),
          })}
        />
      ) : null}
      {[...tipFieldNames, 'otherPay' as const].map((name) => (
        <FormMoneyField
          key={name}
          control={control}
          name={name}
          currency={currency}
          placeholder=""
          label={t(`stubs.form.${name}`)}
          hint={name === 'otherPay' ? otherPayHint : t(`stubs.form.${name}Hint`)}
        />
      ))}
    </>
  );
}

/** Shows what the typed amounts leave of the gross. */
export function RemainingWagesRow({
  control,
  job,
  paycheck: { tips },
  stub,
}: StubFieldProps): ReactElement | null {
  const { t, formatter } = useLocale();
  const amounts = parseGrossAmounts(useWatch({ control }), stub);
  if (!amounts) return null;
  const mayIncludeTips =
    areTipsOwedBlank(amounts) && (tips.owedCents > 0 || tips.missingTerm !== undefined);
  return (
    <ValueRow
      size="medium"
      label={t(mayIncludeTips ? 'stubs.parts.paycheck' : 'stubs.form.wages')}
      value={formatter.formatMoney(getStubWagesCents(amounts), job.currency)}
    />
  );
}
