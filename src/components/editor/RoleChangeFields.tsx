import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeField } from '@/components/forms/DateTimeFields';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/ChipGroup';
import type { ChoiceProps } from '@/components/ui/choice.types';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { parseRoleChange } from '@/features/shifts/application/parseShiftForm';
import type { RoleChangeValues } from '@/features/shifts/application/shiftFormSchema';
import { useShiftForm, useShiftFormValue } from '@/features/shifts/application/useShiftForm';
import { getMinuteOfDay } from '@/features/shifts/domain/clockTime';
import { isRoleChangeInShift } from '@/features/shifts/domain/shiftValidation';
import { SPACING } from '@/theme/metrics';

export function RoleChangeFields({
  roleOptions,
}: {
  roleOptions: ChoiceProps<string>['options'];
}): ReactElement {
  const { t } = useTranslation();
  const { getValues, updateValues } = useShiftForm();
  const time = useShiftFormValue(({ clockTime }) => clockTime);
  const changes = useShiftFormValue(({ roleChanges }) => roleChanges);

  /** Proposes another role, halfway between the last change, or the start, and the end. */
  function addChange(): void {
    const lastChange = changes.at(-1);
    const lastRoleId = lastChange?.roleId ?? getValues('roleId');
    const lastStartMs = lastChange ? parseRoleChange(time, lastChange).startMs : time.startMs;
    const roleId = roleOptions.find(({ value }) => value !== lastRoleId)?.value ?? lastRoleId;
    const startMinute = getMinuteOfDay(time, Math.round((lastStartMs + time.endMs) / 2));
    updateValues({ roleChanges: [...changes, { startMinute, roleId }] });
  }

  function renderChange(change: RoleChangeValues, index: number): ReactElement {
    const isInShift = isRoleChangeInShift(time, parseRoleChange(time, change));
    function updateChange(fields: Partial<RoleChangeValues>): void {
      updateValues({
        roleChanges: changes.map((other) => (other === change ? { ...change, ...fields } : other)),
      });
    }
    return (
      <Card key={index}>
        <Row>
          <View style={styles.time}>
            <TimeField
              label={t('editor.roleChange.time')}
              error={isInShift ? undefined : t('editor.errors.roleChangeOutsideShift')}
              value={change.startMinute}
              onChange={(startMinute) => updateChange({ startMinute })}
            />
          </View>
          <IconButton
            icon="trash-outline"
            color="negative"
            label={t('editor.roleChange.remove')}
            onPress={() =>
              updateValues({ roleChanges: changes.filter((other) => other !== change) })
            }
          />
        </Row>
        <ChipGroup
          label={t('editor.roleChange.role')}
          options={roleOptions}
          value={change.roleId}
          onChange={(roleId) => updateChange({ roleId })}
        />
      </Card>
    );
  }

  return (
    <View style={styles.list}>
      {changes.map(renderChange)}
      <Row>
        <Button
          variant="text"
          icon="swap-horizontal"
          label={t('editor.roleChange.add')}
          onPress={addChange}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.small, marginTop: 4 }, time: { flex: 1 } });
