import { NavigationContainerRefContext } from '@react-navigation/native';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import { JobPromptModal } from '@/components/jobs/form/JobPromptModal';
import { PayPeriodFields } from '@/components/jobs/form/PayPeriodFields';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { useJobFormContext } from '@/features/jobForm/application/useJobForm';
import { useJobSave } from '@/features/jobForm/application/useJobSave';
import type { OnboardingScreenProps } from '@/navigation/navigation.types';
import { useToday } from '@/services/useClockValue';
import { yieldToEventLoop } from '@/utils/scheduling';

/** Saving the first job makes `RootNavigator` replace onboarding with the tabs. */
export function PayScheduleScreen({
  navigation,
}: OnboardingScreenProps<'PaySchedule'>): ReactElement {
  const { t } = useTranslation();
  const { handleSubmit } = useJobFormContext();
  const { submitDraft, prompt, closePrompt, isSaving } = useJobSave(undefined, useToday());
  const rootNavigation = useContext(NavigationContainerRefContext);

  /** The Import route exists only after the render that the saved job causes. */
  async function openImport(): Promise<void> {
    await yieldToEventLoop();
    rootNavigation?.navigate('Import');
  }

  return (
    <OnboardingStep
      stepNumber={3}
      title={t('onboarding.paySchedule.title')}
      subtitle={t('onboarding.paySchedule.subtitle')}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            label={t('onboarding.finish')}
            isLoading={isSaving}
            onPress={handleSubmit((draft) => submitDraft(draft))}
          />
          <Button
            variant="text"
            label={t('onboarding.import')}
            onPress={handleSubmit((draft) => submitDraft(draft, openImport))}
          />
        </>
      }
    >
      <PayPeriodFields />
      {prompt && <JobPromptModal prompt={prompt} onClose={closePrompt} />}
    </OnboardingStep>
  );
}
