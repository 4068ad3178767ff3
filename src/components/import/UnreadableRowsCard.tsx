import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { useModalState } from '@/components/ui/useModalState';
import { truncateCell } from '@/features/import/domain/cellText';
import type { UnreadableRow } from '@/features/import/domain/import.types';

const INLINE_ROW_COUNT = 3;

function UnreadableRowItem({
  row: { lineNumber, reason, cell },
}: {
  row: UnreadableRow;
}): ReactElement {
  const { t } = useTranslation();
  const line = t('importer.unreadable.line', { lineNumber });
  return (
    <ListRow
      variant="plain"
      title={cell ? `${line} · ${t(`importer.fields.${cell.field}`)}` : line}
      detail={t(`importer.rowErrors.${reason}`, { text: truncateCell(cell?.text ?? '') })}
    />
  );
}

export function UnreadableRowsCard({ rows }: { rows: readonly UnreadableRow[] }): ReactElement {
  const { t } = useTranslation();
  const listModal = useModalState();
  const title = t('importer.unreadable.title', { count: rows.length });

  return (
    <Card>
      <Row>
        <Icon name="warning" color="caution" />
        <AppText role="heading" variant="bodyStrong" color="caution">
          {title}
        </AppText>
      </Row>
      <AppText variant="detail" color="textMuted">
        {t('importer.unreadable.hint')}
      </AppText>
      <View>
        {rows.slice(0, INLINE_ROW_COUNT).map((row) => (
          <View key={row.lineNumber}>
            <Divider />
            <UnreadableRowItem row={row} />
          </View>
        ))}
        {rows.length > INLINE_ROW_COUNT && (
          <Button
            variant="text"
            label={t('importer.unreadable.showAll')}
            onPress={listModal.open}
          />
        )}
      </View>
      {listModal.isOpen && (
        <BottomSheet isFullHeight title={title} onClose={listModal.close}>
          <FlatList
            data={rows}
            keyExtractor={({ lineNumber }) => String(lineNumber)}
            renderItem={({ item }) => <UnreadableRowItem row={item} />}
            ItemSeparatorComponent={Divider}
          />
        </BottomSheet>
      )}
    </Card>
  );
}
