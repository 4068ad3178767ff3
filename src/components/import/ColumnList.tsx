import { memo, type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { truncateCell } from '@/features/import/domain/cellText';
import { assignColumn } from '@/features/import/domain/columnMapping';
import type { ColumnMapping, CsvTable } from '@/features/import/domain/import.types';
import { type ImportField, SELECTABLE_FIELDS } from '@/features/import/domain/importFields';

interface ColumnListProps {
  table: CsvTable;
  mapping: ColumnMapping;
  onChange: (changes: { mapping: ColumnMapping }) => void;
}

function listFirstValues({ headers, rows }: CsvTable): string[] {
  return headers.map((_, index) =>
    truncateCell(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
  );
}

export const ColumnList = memo(function ColumnList({
  table,
  mapping,
  onChange,
}: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number>();
  const firstValues = useMemo(() => listFirstValues(table), [table]);

  function getTitle(index: number): string {
    return truncateCell(
      table.headers[index] || t('importer.columns.unnamed', { number: index + 1 }),
    );
  }

  function getFieldLabel(field: ImportField | undefined): string {
    return field ? t(`importer.fields.${field}`) : t('importer.notImported');
  }

  function renderColumn(firstValue: string, index: number): ReactElement | null {
    if (!firstValue && !table.headers[index]) return null;
    const field = mapping[index];
    return (
      <ListRow
        key={index}
        title={getTitle(index)}
        detail={firstValue}
        accessibilityLabel={`${getTitle(index)}, ${getFieldLabel(field)}`}
        onPress={() => setOpenIndex(index)}
        trailing={
          <Row gap={4} style={styles.field}>
            <AppText
              variant={field ? 'detailStrong' : 'detail'}
              color={field ? 'accentText' : 'textMuted'}
              align="right"
            >
              {getFieldLabel(field)}
            </AppText>
            <Icon name="chevron-down" size={16} color="textMuted" />
          </Row>
        }
      />
    );
  }

  return (
    <>
      <SectionLabel title={t('importer.columns.title')} detail={t('importer.columns.hint')} />
      {firstValues.map(renderColumn)}
      {openIndex !== undefined && (
        <ChoiceSheet
          label={getTitle(openIndex)}
          options={[undefined, ...SELECTABLE_FIELDS].map((field) => ({
            value: field,
            label: getFieldLabel(field),
          }))}
          value={mapping[openIndex]}
          onChange={(field) => onChange({ mapping: assignColumn(mapping, openIndex, field) })}
          onClose={() => setOpenIndex(undefined)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ field: { maxWidth: '50%' } });
