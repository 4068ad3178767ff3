import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useSave } from '@/core/useSave';
import { updateSettings } from '@/features/settings/application/updateSettings';
import { useServices } from '@/services/ServicesContext';
import { useRecords } from '@/services/useRecords';

import { useDamageText } from './useDamageText';

export function DamagedDataNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useServices();
  const { runSave } = useSave();
  const months = useRecords((records) => records.damagedMonths);
  const documents = useRecords((records) => records.damagedDocuments);
  const dismissedDamage = useRecords(({ settings }) => settings.dismissedDamage);
  const items = useDamageText({ months, documents });

  const damage = [...months, ...documents];
  if (damage.every((name) => dismissedDamage?.includes(name))) return null;
  return (
    <Notice
      tone="caution"
      title={t('storage.damaged.title')}
      message={t('storage.damaged.message', { items })}
      actions={[
        { label: t('backup.restore.action'), onPress: () => navigation.navigate('Backup') },
        {
          label: t('storage.damaged.dismiss'),
          onPress: () => void runSave(() => updateSettings(database, { dismissedDamage: damage })),
        },
      ]}
    />
  );
}
