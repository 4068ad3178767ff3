import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField } from '@/features/jobForm/application/useJobForm';

import { GroupHeader } from './GroupHeader';
import { JobMoneyField, JobNumberField, JobTextField } from './JobFields';

const RULE_KINDS = ['pctSales', 'pctTips', 'fixed'] as const;
const MAX_NAME_LENGTH = 30;

interface TipOutRuleFieldsProps {
  ruleIndex: number;
  onRemove: () => void;
}

export function TipOutRuleFields({ ruleIndex, onRemove }: TipOutRuleFieldsProps): ReactElement {
  const { t } = useTranslation();
  const path = `tipOutRules.${ruleIndex}` as const;
  const kind = useJobField(`${path}.kind`);
  const title = t('jobs.tipOuts.rule', { number: ruleIndex + 1 });
  return (
    <>
      <GroupHeader
        title={title}
        removeAction={{ label: t('jobs.remove', { name: title }), onPress: onRemove }}
      />
      <JobTextField
        name={`${path}.name`}
        label={t('jobs.tipOuts.recipient')}
        placeholder={t('jobs.tipOuts.recipientPlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <SegmentedControl
        label={title}
        options={RULE_KINDS.map((value) => ({ value, label: t(`jobs.tipOuts.kinds.${value}`) }))}
        {...kind}
      />
      {kind.value === 'fixed' ? (
        <JobMoneyField name={`${path}.amount`} label={t('jobs.tipOuts.amount')} />
      ) : (
        <JobNumberField name={`${path}.percent`} label={t('jobs.tipOuts.percent')} suffix="%" />
      )}
      {kind.value === 'pctSales' && (
        <JobTextField
          name={`${path}.salesCategory`}
          label={t('jobs.tipOuts.category')}
          placeholder={t('jobs.tipOuts.allSales')}
          hint={t('jobs.tipOuts.categoryHint')}
          maxLength={MAX_NAME_LENGTH}
        />
      )}
    </>
  );
}
