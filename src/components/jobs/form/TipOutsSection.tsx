import { Fragment, type ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';
import { createTipOutRuleValues } from '@/features/jobForm/application/jobFormValues';
import { useJobField, useJobFormContext } from '@/features/jobForm/application/useJobForm';
import { poolMethodSchema } from '@/features/jobs/domain/job.types';
import { useServices } from '@/services/ServicesContext';

import { TipOutRuleFields } from './TipOutRuleFields';
import { TipPaymentFields } from './TipPaymentFields';

function PoolMethodField(): ReactElement {
  const { t } = useTranslation();
  const { isAllowed, runWithAccess } = useFeatureAccess('tipPool');
  const poolMethod = useJobField('poolMethod');
  const title = t('jobs.pool.title');
  if (!isAllowed)
    return <ListRow isLocked icon="pie-chart-outline" title={title} onPress={runWithAccess} />;

  const options = poolMethodSchema.options.map((value) => ({
    value,
    label: t(`jobs.pool.methods.${value}`),
  }));
  return (
    <>
      <SectionLabel title={title} />
      <SegmentedControl
        label={title}
        options={options}
        value={poolMethod.value ?? 'hours'}
        onChange={poolMethod.onChange}
      />
    </>
  );
}

export function TipOutsSection(): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { isAllowed, runWithAccess } = useFeatureAccess('tipOutRules');
  const { control } = useJobFormContext();
  const { fields: rules, append, remove } = useFieldArray({ control, name: 'tipOutRules' });

  function addRule(): void {
    append(createTipOutRuleValues(createId()), { focusName: `tipOutRules.${rules.length}.name` });
  }

  return (
    <>
      {rules.map(({ id }, index) => (
        <Fragment key={id}>
          <TipOutRuleFields ruleIndex={index} onRemove={() => remove(index)} />
          <Divider />
        </Fragment>
      ))}
      <ListRow
        icon="add"
        title={t('jobs.tipOuts.add')}
        detail={t(isAllowed ? 'jobs.tipOuts.addDetail' : 'jobs.tipOuts.locked')}
        isLocked={!isAllowed}
        onPress={() => runWithAccess(addRule)}
      />
      <PoolMethodField />
      {isAllowed && <TipPaymentFields />}
    </>
  );
}
