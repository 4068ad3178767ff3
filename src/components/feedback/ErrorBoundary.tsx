import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredLayout } from '@/components/layout/CenteredLayout';
import { ProblemReportButton } from '@/components/settings/ProblemReportButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { logError } from '@/core/errorLog';

function RenderFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredLayout>
      <EmptyState
        icon="alert-circle-outline"
        tone="negative"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
      <ProblemReportButton />
    </CenteredLayout>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    logError('render', error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailure onRetry={() => this.setState({ hasError: false })} />;
  }
}
