import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useFeatureAccess } from '@/features/billing/application/useFeatureAccess';

interface ClaimPackButtonProps {
  jobId: string;
  variant: 'primary' | 'secondary';
}

export function ClaimPackButton({ jobId, variant }: ClaimPackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { runWithAccess } = useFeatureAccess('reports');
  const isPrimary = variant === 'primary';
  return (
    <Button
      variant={variant}
      icon={isPrimary ? 'document-text-outline' : undefined}
      label={t(isPrimary ? 'stubs.history.claimPack' : 'stubs.claimPack')}
      onPress={() => runWithAccess(() => navigation.navigate('Reports', { claimJobId: jobId }))}
    />
  );
}
