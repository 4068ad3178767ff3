import type { ReactElement } from 'react';
import type { FieldPathByValue } from 'react-hook-form';

import { FormMoneyField, FormTextField } from '@/components/forms/FormFields';
import type { TextFieldProps } from '@/components/forms/TextField';
import type { JobFormValues } from '@/features/jobForm/application/jobForm.types';
import { useJobFormContext, useJobValue } from '@/features/jobForm/application/useJobForm';

const DEFAULT_MAX_LENGTH = 80;

interface JobFieldProps extends TextFieldProps {
  name: FieldPathByValue<JobFormValues, string>;
}

export function JobTextField(props: JobFieldProps): ReactElement {
  const { control } = useJobFormContext();
  return <FormTextField control={control} maxLength={DEFAULT_MAX_LENGTH} {...props} />;
}

export function JobNumberField(props: JobFieldProps): ReactElement {
  return <JobTextField keyboardType="decimal-pad" selectTextOnFocus {...props} />;
}

export function JobMoneyField(props: JobFieldProps): ReactElement {
  const { control } = useJobFormContext();
  const currency = useJobValue('currency');
  return <FormMoneyField control={control} currency={currency} {...props} />;
}
