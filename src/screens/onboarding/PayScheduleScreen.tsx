import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LowerMinimumModal } from '@/components/jobs/form/LowerMinimumModal';
import { PayPeriodFields } from '@/components/jobs/form/PayPeriodFields';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { useJobFormContext } from '@/features/jobForm/application/useJobForm';
import { useJobSave } from '@/features/jobForm/application/useJobSave';
import type { OnboardingScreenProps } from '@/navigation/navigation.types';

/** Saving the first job makes `RootNavigator` replace onboarding with the tabs. */
export function PayScheduleScreen({
  navigation,
}: OnboardingScreenProps<'PaySchedule'>): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useJobFormContext();
  const { submitDraft, lowerMinimumPrompt, isSaving } = useJobSave();
  return (
    <OnboardingStep
      stepNumber={3}
      title={t('onboarding.paySchedule.title')}
      subtitle={t('onboarding.paySchedule.subtitle')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('onboarding.finish')}
          isLoading={isSaving}
          onPress={handleSubmit(submitDraft)}
        />
      }
    >
      <PayPeriodFields />
      {lowerMinimumPrompt && <LowerMinimumModal {...lowerMinimumPrompt} />}
    </OnboardingStep>
  );
}
