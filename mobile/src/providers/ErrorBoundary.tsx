import type { ReactNode } from 'react';
import { ErrorBoundary as ReactErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { ErrorState, MessageScreen } from '../components/primitives';
import { useAdapters } from '../store/services';

function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <ErrorState
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
        onRetry={resetErrorBoundary}
      />
    </MessageScreen>
  );
}

/** Offers to mount children again after an error in their render, which would close the app. */
export function ErrorBoundary({ children }: { children: ReactNode }): ReactNode {
  const { logger } = useAdapters();
  return (
    <ReactErrorBoundary
      FallbackComponent={RenderErrorScreen}
      onError={error => logger.logError('renderScreen', error)}
    >
      {children}
    </ReactErrorBoundary>
  );
}
