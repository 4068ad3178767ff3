import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';

const SOURCES = [
  { name: 'apps', icon: 'phone-portrait-outline' },
  { name: 'spreadsheet', icon: 'grid-outline' },
  { name: 'export', icon: 'document-text-outline' },
] as const;

export function ImportSourcesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <SectionLabel title={t('importer.sources.title')} />
      {SOURCES.map(({ name, icon }) => (
        <ListRow
          key={name}
          variant="plain"
          icon={icon}
          title={t(`importer.sources.${name}`)}
          detail={t(`importer.sources.${name}Detail`)}
        />
      ))}
      <Divider />
      <AppText variant="detail" color="textMuted">
        {t('importer.sources.footnote')}
      </AppText>
    </Card>
  );
}
