import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LockSwitchRow } from '@/components/lock/LockSwitchRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { LANGUAGES, type Settings, THEME_MODES } from '@/features/settings/domain/settings.types';
import { LANGUAGE_NAMES } from '@/i18n/translator';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { ChoiceRow } from './ChoiceRow';

export function PreferencesGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const settings = useRecords((records) => records.settings);
  const { runSave } = useSave();

  function saveSettings(changes: Partial<Settings>): void {
    void runSave(() => updateSettings(database, changes));
  }

  return (
    <ListGroup title={t('settings.groups.preferences')}>
      <ChoiceRow
        icon="language-outline"
        label={t('settings.language')}
        options={[
          { value: undefined, label: t('settings.phoneLanguage') },
          ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
        ]}
        value={settings.language}
        onChange={(language) => saveSettings({ language })}
      />
      <ChoiceRow
        icon="moon-outline"
        label={t('settings.theme')}
        options={THEME_MODES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={settings.themeMode}
        onChange={(themeMode) => saveSettings({ themeMode })}
      />
      <ListRow
        variant="plain"
        icon="notifications-outline"
        title={t('reminders.title')}
        onPress={() => navigation.navigate('Reminders')}
      />
      <LockSwitchRow />
    </ListGroup>
  );
}
