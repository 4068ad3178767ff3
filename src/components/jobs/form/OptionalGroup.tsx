import type { ReactElement, ReactNode } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { SwitchRow } from '@/components/ui/SwitchRow';
import type { JobFormValues } from '@/features/jobForm/application/jobForm.types';
import { useJobField } from '@/features/jobForm/application/useJobForm';

interface OptionalGroupProps {
  name: FieldPathByValue<JobFormValues, boolean>;
  title: string;
  detail?: string;
  children?: ReactNode;
}

/** A switch that shows `children` while it is on. */
export function OptionalGroup({ name, children, ...rowProps }: OptionalGroupProps): ReactElement {
  const isEnabled = useJobField(name);
  return (
    <>
      <SwitchRow variant="plain" {...rowProps} {...isEnabled} />
      {isEnabled.value && children}
    </>
  );
}
