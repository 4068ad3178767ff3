import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { truncateCell } from '@/features/import/domain/cellText';
import type { ShiftRow, SkippedRow, UnreadableRow } from '@/features/import/domain/import.types';
import type { ImportPlan } from '@/features/import/domain/planImport';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { joinParts } from '@/utils/text';

import { PreviewShiftRow } from './PreviewShiftRow';
import { RowListSheet } from './RowListSheet';

const GROUPS = [
  { name: 'newRows', icon: 'add', tone: 'positive' },
  { name: 'samePairs', icon: 'checkmark', tone: 'accent' },
  { name: 'skippedRows', icon: 'remove', tone: 'accent' },
  { name: 'unreadableRows', icon: 'warning-outline', tone: 'negative' },
] as const;

type GroupName = (typeof GROUPS)[number]['name'];

/** Counts and lists the lines of the file, apart from its conflicts. */
export function LineGroups({ plan }: { plan: ImportPlan }): ReactElement | null {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<GroupName>();
  const groups = GROUPS.filter(({ name }) => plan[name].length > 0);
  if (groups.length === 0) return null;

  function getTitle(name: GroupName): string {
    return t(`importer.groups.${name}`, { count: plan[name].length });
  }

  function renderShift(row: ShiftRow, shift: Shift): ReactElement {
    return <PreviewShiftRow row={row} shift={shift} shiftsByMonth={plan.shiftsByMonth} />;
  }

  function renderSkippedRow({ lineNumber, reason }: SkippedRow): ReactElement {
    return (
      <ListRow
        title={t('importer.line', { lineNumber })}
        detail={t(`importer.skipReasons.${reason}`)}
      />
    );
  }

  function renderUnreadableRow({ lineNumber, reason, cell }: UnreadableRow): ReactElement {
    return (
      <ListRow
        title={joinParts([
          t('importer.line', { lineNumber }),
          cell && t(`importer.fields.${cell.field}`),
        ])}
        detail={t(`importer.rowErrors.${reason}`, { text: truncateCell(cell?.text ?? '') })}
      />
    );
  }

  function renderSheet(name: GroupName): ReactElement {
    const props = { title: getTitle(name), onClose: () => setOpenName(undefined) };
    switch (name) {
      case 'newRows':
        return (
          <RowListSheet
            {...props}
            items={plan.newRows}
            renderItem={(row) => renderShift(row, row.shift)}
          />
        );
      case 'samePairs':
        return (
          <RowListSheet
            {...props}
            items={plan.samePairs}
            renderItem={({ row, shift }) => renderShift(row, shift)}
          />
        );
      case 'skippedRows':
        return <RowListSheet {...props} items={plan.skippedRows} renderItem={renderSkippedRow} />;
      case 'unreadableRows':
        return (
          <RowListSheet
            {...props}
            header={<AppText color="textMuted">{t('importer.groups.unreadableHint')}</AppText>}
            items={plan.unreadableRows}
            renderItem={renderUnreadableRow}
          />
        );
    }
  }

  return (
    <>
      <ListGroup title={t('importer.groups.title')}>
        {groups.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            variant="plain"
            icon={icon}
            tone={tone}
            title={getTitle(name)}
            onPress={() => setOpenName(name)}
          />
        ))}
      </ListGroup>
      {openName && renderSheet(openName)}
    </>
  );
}
