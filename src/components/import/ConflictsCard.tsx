import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useModalState } from '@/components/ui/useModalState';
import { describeTotalDifference } from '@/features/import/application/conflictText';
import {
  type Conflict,
  CONFLICT_ACTIONS,
  type ConflictAction,
} from '@/features/import/domain/compareRows';
import type { ImportPlan, PlanRequest } from '@/features/import/domain/planImport';
import { useFormatter } from '@/i18n/LocaleProvider';

import { ConflictItem } from './ConflictItem';
import { RowListSheet } from './RowListSheet';

const INLINE_CONFLICT_COUNT = 2;

interface ConflictsCardProps {
  plan: ImportPlan;
  actions: PlanRequest['conflictActions'];
  onChange: (actions: PlanRequest['conflictActions']) => void;
}

export function ConflictsCard({
  plan: { conflicts, refusals },
  actions,
  onChange,
}: ConflictsCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const listModal = useModalState();
  const title = t('importer.conflicts.title', { count: conflicts.length });
  const getAction = (conflict: Conflict): ConflictAction => actions.get(conflict) ?? 'keep';
  const sharedActions = CONFLICT_ACTIONS.filter((action) =>
    conflicts.some((conflict) => conflict.actions.includes(action)),
  );

  /** A conflict that does not allow `action` keeps the stored shift. */
  function getAllowedAction(conflict: Conflict, action: ConflictAction = 'keep'): ConflictAction {
    return conflict.actions.includes(action) ? action : 'keep';
  }

  function renderConflict(conflict: Conflict): ReactElement {
    return (
      <ConflictItem
        key={conflict.shift.id}
        conflict={conflict}
        action={getAction(conflict)}
        refusal={refusals.get(conflict)}
        onChange={(action) => onChange(new Map(actions).set(conflict, action))}
      />
    );
  }

  return (
    <>
      <Card>
        <AppText role="heading" variant="value">
          {title}
        </AppText>
        {describeTotalDifference(conflicts, { t, formatter }).map((sentence) => (
          <AppText key={sentence} variant="bodyStrong" color="caution">
            {sentence}
          </AppText>
        ))}
        {conflicts.length > 1 && (
          <ChipGroup<ConflictAction | undefined>
            label={title}
            options={sharedActions.map((value) => ({
              value,
              label: t(`importer.conflicts.allActions.${value}`),
            }))}
            value={sharedActions.find((action) =>
              conflicts.every(
                (conflict) => getAction(conflict) === getAllowedAction(conflict, action),
              ),
            )}
            onChange={(action) =>
              onChange(
                new Map(
                  conflicts.map((conflict) => [conflict, getAllowedAction(conflict, action)]),
                ),
              )
            }
          />
        )}
        {conflicts.length > INLINE_CONFLICT_COUNT && (
          <>
            {refusals.size > 0 && (
              <AppText role="alert" variant="detail" color="negative">
                {t('importer.conflicts.refusedCount', { count: refusals.size })}
              </AppText>
            )}
            <Button
              variant="secondary"
              label={t('importer.conflicts.compare')}
              onPress={listModal.open}
            />
          </>
        )}
      </Card>
      {conflicts.length <= INLINE_CONFLICT_COUNT && conflicts.map(renderConflict)}
      {listModal.isOpen && (
        <RowListSheet
          title={title}
          items={conflicts}
          renderItem={renderConflict}
          onClose={listModal.close}
        />
      )}
    </>
  );
}
