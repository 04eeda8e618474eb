import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  EmptyState,
  ErrorState,
  MessageScreen,
  ProgressBar,
  Text,
} from '../../components/primitives';
import type { ApiFailure } from '../../services/api/apiFailure';
import { useCatalogStore, useServices } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

const MESSAGE_KEY_BY_FAILURE = {
  offline: 'catalog.download.offline',
  server: 'catalog.download.serverError',
  refused: 'catalog.download.serverError',
  unauthorized: 'catalog.download.serverError',
  unexpected: 'catalog.download.notSaved',
} as const satisfies Record<ApiFailure, string>;

function DownloadProgress(): ReactNode {
  const { t } = useTranslation();
  const progress = useCatalogStore(state => state.progress);
  const fraction = progress?.totalCount ? progress.paintCount / progress.totalCount : 0;
  return (
    <View>
      <EmptyState title={t('catalog.download.title')} message={t('catalog.download.message')} />
      <View style={styles.progress}>
        <ProgressBar label={t('catalog.download.title')} fraction={fraction} />
        <Text variant="metadata" color="tertiaryText" align="center" isTabular>
          {progress
            ? t('catalog.download.progress', { ...progress })
            : t('catalog.download.connecting')}
        </Text>
      </View>
    </View>
  );
}

export function CatalogDownloadScreen(): ReactNode {
  const { t } = useTranslation();
  const failure = useCatalogStore(state => state.failure);
  const { refreshCatalog } = useServices().catalog;
  return (
    <MessageScreen>
      {failure === null ? (
        <DownloadProgress />
      ) : (
        <ErrorState
          title={t('catalog.download.failedTitle')}
          message={t(MESSAGE_KEY_BY_FAILURE[failure])}
          icon={failure === 'offline' ? WifiOff : undefined}
          onRetry={refreshCatalog}
        />
      )}
    </MessageScreen>
  );
}

const styles = StyleSheet.create({
  progress: { width: '100%', maxWidth: 280, alignSelf: 'center', gap: spacing.md },
});
