import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EraseDataRow } from '@/components/backup/EraseDataRow';
import { useLastBackupText } from '@/components/backup/useLastBackupText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';

export function DataGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastBackupText = useLastBackupText();
  return (
    <ListGroup title={t('settings.groups.data')}>
      <ListRow
        variant="plain"
        icon="archive-outline"
        title={t('settings.backup')}
        detail={lastBackupText}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        variant="plain"
        icon="download-outline"
        title={t('settings.import')}
        detail={t('settings.importDetail')}
        onPress={() => navigation.navigate('Import')}
      />
      <EraseDataRow />
    </ListGroup>
  );
}
