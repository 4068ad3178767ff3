import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormMoneyField } from '@/components/forms/FormFields';
import { Columns } from '@/components/ui/Columns';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { Job } from '@/features/jobs/domain/job.types';
import { suggestTipOut } from '@/features/shifts/application/parseShiftForm';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { useFormatter } from '@/i18n/LocaleProvider';

import { TipOutRulesButton } from './TipOutRulesButton';
import { TipOutSuggestion } from './TipOutSuggestion';

/** Shows the suggested amount until the user types another. */
function TipOutField({ currency }: { currency: string }): ReactElement {
  const { t } = useTranslation();
  const { formatMoneyInput } = useFormatter();
  const { control, updateValues } = useShiftForm();
  const typedText = useShiftFormValue(({ isTipOutTyped, tipOut }) =>
    isTipOutTyped ? tipOut : null,
  );
  const suggestedCents = useShiftFormValue((values) => suggestTipOut(values).totalCents);
  return (
    <FormMoneyField
      control={control}
      name="tipOut"
      label={t('editor.tipOut.label')}
      currency={currency}
      value={typedText ?? (suggestedCents > 0 ? formatMoneyInput(suggestedCents) : '')}
      onChangeText={(tipOut) => updateValues({ tipOut, isTipOutTyped: true })}
    />
  );
}

interface TipsSectionProps {
  job: Job;
  autoFocus: boolean;
}

export function TipsSection({ job, autoFocus }: TipsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { control } = useShiftForm();
  const categories = useShiftFormValue(({ categorySales }) =>
    categorySales.map(({ category }) => category),
  );
  const fieldProps = { control, currency: job.currency };
  return (
    <>
      <SectionLabel title={t('editor.sections.tips')} />
      <Columns>
        <FormMoneyField
          {...fieldProps}
          name="cashTips"
          label={t('editor.cashTips')}
          autoFocus={autoFocus}
        />
        <FormMoneyField {...fieldProps} name="cardTips" label={t('editor.cardTips')} />
        <FormMoneyField {...fieldProps} name="sales" label={t('editor.sales')} />
        {categories.map((category, index) => (
          <FormMoneyField
            {...fieldProps}
            key={category}
            name={`categorySales.${index}.sales`}
            label={t('editor.categorySales', { category })}
          />
        ))}
        <TipOutField currency={job.currency} />
      </Columns>
      <TipOutSuggestion currency={job.currency} />
      <TipOutRulesButton key={job.id} job={job} />
    </>
  );
}
