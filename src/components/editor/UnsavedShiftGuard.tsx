import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';

import { UnsavedChangesGuard } from '@/components/forms/UnsavedChangesGuard';

export function UnsavedShiftGuard({ isFinished }: { isFinished: boolean }): ReactElement {
  const { isDirty } = useFormState();
  return <UnsavedChangesGuard hasChanges={isDirty} isFinished={isFinished} />;
}
