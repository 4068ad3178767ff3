import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BasicFields } from '@/components/jobs/form/BasicFields';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { useJobFormContext } from '@/features/jobForm/application/useJobForm';
import type { OnboardingScreenProps } from '@/navigation/navigation.types';

export function FirstJobScreen({ navigation }: OnboardingScreenProps<'FirstJob'>): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useJobFormContext();

  function openNextStep(): void {
    Keyboard.dismiss();
    navigation.navigate('PaySchedule');
  }

  return (
    <OnboardingStep
      stepNumber={2}
      title={t('onboarding.job.title')}
      subtitle={t('onboarding.job.subtitle')}
      onBack={navigation.goBack}
      footer={<Button label={t('common.continue')} onPress={handleSubmit(openNextStep)} />}
    >
      <BasicFields />
    </OnboardingStep>
  );
}
