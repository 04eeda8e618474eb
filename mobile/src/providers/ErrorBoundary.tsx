import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, MessageScreen } from '../components/primitives';

interface ErrorBoundaryState {
  hasError: boolean;
}

function RenderErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <ErrorState
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
        onRetry={onRetry}
      />
    </MessageScreen>
  );
}

/** Offers to mount children again after an error in their render, which would close the app. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderErrorScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
