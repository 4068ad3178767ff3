import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useJobField } from '@/features/jobForm/application/useJobForm';
import { termsSchema } from '@/features/jobs/domain/terms.types';

import { JobNumberField } from './JobFields';

/** How tips reach the user. Pay asks the same questions when it first needs the answers. */
export function TipPaymentFields(): ReactElement {
  const { t } = useTranslation();
  const method = useJobField('tipPaymentMethod');
  const source = useJobField('tipOutSource');
  const { tipPaymentMethod, tipOutSource } = termsSchema.shape;
  return (
    <>
      <SectionLabel title={t('jobs.settings.tipPaymentMethod')} />
      <SegmentedControl
        label={t('jobs.settings.tipPaymentMethod')}
        options={tipPaymentMethod
          .unwrap()
          .options.map((value) => ({ value, label: t(`jobs.tipPaymentMethods.${value}`) }))}
        {...method}
      />
      {method.value === 'paycheck' && (
        <>
          <SectionLabel title={t('jobs.settings.tipOutSource')} />
          <SegmentedControl
            label={t('jobs.settings.tipOutSource')}
            options={tipOutSource
              .unwrap()
              .options.map((value) => ({ value, label: t(`jobs.tipOutSources.${value}`) }))}
            {...source}
          />
          <JobNumberField
            name="cardFeePercent"
            label={t('jobs.settings.cardFee')}
            placeholder="0"
            suffix="%"
          />
        </>
      )}
    </>
  );
}
