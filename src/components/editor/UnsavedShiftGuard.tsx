import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

import { UnsavedChangesGuard } from '@/components/forms/UnsavedChangesGuard';
import type { AppStatus } from '@/core/appLifecycle.types';
import { deleteDraft, writeDraft } from '@/features/shifts/application/shiftDrafts';
import type { EditorTarget } from '@/features/shifts/application/useEditorTarget';
import { useShiftForm } from '@/features/shifts/application/useShiftForm';
import { useServices } from '@/services/ServicesContext';

interface UnsavedShiftGuardProps {
  target: EditorTarget;
  isFinished: boolean;
}

/** Asks before a changed form closes, and keeps a draft of it while the app is not in front. */
export function UnsavedShiftGuard({ target, isFinished }: UnsavedShiftGuardProps): ReactElement {
  const navigation = useNavigation();
  const services = useServices();
  const { control, getValues } = useShiftForm();
  const isRecovered = target.params.mode === 'recover';
  const hasChanges = useFormState({ control }).isDirty || isRecovered;

  const handleStatusChange = useEffectEvent((status: AppStatus) => {
    if (status === 'active') void deleteDraft(services, target.shiftId);
    else if (hasChanges && !isFinished) void writeDraft(services, target, getValues());
  });

  useEffect(() => services.lifecycle.subscribe((status) => handleStatusChange(status)), [services]);

  useEffect(() => {
    if (isRecovered || isFinished) void deleteDraft(services, target.shiftId);
  }, [services, target.shiftId, isRecovered, isFinished]);

  function closeEditor(): void {
    const params = { savedShiftId: target.shiftId };
    if (target.params.returnsToCaller) navigation.goBack();
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Shifts', params }));
  }

  return (
    <UnsavedChangesGuard hasChanges={hasChanges} isFinished={isFinished} onFinish={closeEditor} />
  );
}
