import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';

interface TaskProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function TaskProgress({ label, fraction, onCancel }: TaskProgressProps): ReactElement {
  const { t } = useTranslation();
  // The system suspends the task when the screen turns off.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <AppText variant="bodyStrong" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
