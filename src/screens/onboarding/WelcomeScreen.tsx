import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { FeatureCard } from '@/components/onboarding/FeatureCard';
import { OnboardingStep } from '@/components/onboarding/OnboardingStep';
import { ChoiceRow } from '@/components/settings/ChoiceRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { type Language, LANGUAGES } from '@/features/settings/domain/settings.types';
import { useLocale } from '@/i18n/LocaleProvider';
import { findDeviceLanguage, LANGUAGE_NAMES } from '@/i18n/translator';
import type { OnboardingScreenProps } from '@/navigation/navigation.types';
import { useServices } from '@/services/ServicesContext';

export function WelcomeScreen({ navigation }: OnboardingScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  const { database } = useServices();
  const { runSave } = useSave();
  const locale = useLocale();

  function selectLanguage(language: Language): void {
    const isDeviceLanguage = language === findDeviceLanguage(locale.deviceLocale.languageCodes);
    void runSave(() =>
      updateSettings(database, { language: isDeviceLanguage ? undefined : language }),
    );
  }

  return (
    <OnboardingStep
      stepNumber={1}
      title={t('onboarding.welcome.title')}
      subtitle={t('onboarding.welcome.subtitle')}
      footer={
        <>
          <Button label={t('common.continue')} onPress={() => navigation.navigate('FirstJob')} />
          <RestoreBackupButton />
        </>
      }
    >
      <FeatureCard />
      <Card>
        <ChoiceRow
          icon="language-outline"
          label={t('onboarding.language')}
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={locale.language}
          onChange={selectLanguage}
        />
      </Card>
    </OnboardingStep>
  );
}
