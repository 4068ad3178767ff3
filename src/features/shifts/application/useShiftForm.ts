import { type Control, useFormContext, type UseFormReturn, useWatch } from 'react-hook-form';

import { useIsFeatureAllowed } from '@/features/billing/application/useFeatureAccess';
import { useFormatter } from '@/i18n/LocaleProvider';
import { useServices } from '@/services/ServicesContext';

import type { ShiftFormValues } from './shiftFormSchema';
import type { ShiftFormEnvironment } from './shiftFormValues';

interface ShiftFormControls extends Pick<UseFormReturn<ShiftFormValues>, 'getValues'> {
  control: Control<ShiftFormValues, unknown>;
  /** Sets the given fields as user input does: the form becomes dirty and errors are rechecked. */
  updateValues: (changes: Partial<ShiftFormValues>) => void;
}

export function useShiftForm(): ShiftFormControls {
  const { control, getValues, setValue, getFieldState } = useFormContext<ShiftFormValues>();

  function updateValues(changes: Partial<ShiftFormValues>): void {
    for (const [key, value] of Object.entries(changes)) {
      const name = key as keyof ShiftFormValues;
      setValue(name, value, { shouldDirty: true, shouldValidate: getFieldState(name).invalid });
    }
  }

  return { control, getValues, updateValues };
}

/** Renders again only when the result of `selector` changes, compared by value. */
export function useShiftFormValue<Selection>(
  selector: (values: ShiftFormValues) => Selection,
): Selection {
  const { control } = useFormContext<ShiftFormValues>();
  return useWatch({ control, compute: selector });
}

export function useShiftFormEnvironment(): ShiftFormEnvironment {
  const { clock } = useServices();
  const formatter = useFormatter();
  return { clock, formatter, allowsTipOutRules: useIsFeatureAllowed('tipOutRules') };
}
