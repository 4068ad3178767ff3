import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ShiftForm } from '@/components/editor/ShiftForm';
import { GradientHeader } from '@/components/layout/GradientHeader';
import { StackLayout } from '@/components/layout/StackLayout';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useEditorTarget } from '@/features/shifts/application/useEditorTarget';
import type { RootScreenProps } from '@/navigation/navigation.types';

export function ShiftEditorScreen({
  route: { params },
  navigation,
}: RootScreenProps<'ShiftEditor'>): ReactElement {
  const { t } = useTranslation();
  const target = useEditorTarget(params);

  if (target === undefined) return <LoadingState />;
  if (target) return <ShiftForm target={target} />;
  return (
    <StackLayout header={<GradientHeader title={t('editor.title')} dismissKind="close" />}>
      {params.mode === 'add' ? (
        <EmptyState
          icon="briefcase-outline"
          title={t('editor.noJob')}
          action={{ label: t('today.manageJobs'), onPress: () => navigation.replace('Jobs') }}
        />
      ) : (
        <EmptyState
          icon="time-outline"
          title={t('editor.notFound')}
          action={{ label: t('common.back'), onPress: navigation.goBack }}
        />
      )}
    </StackLayout>
  );
}
