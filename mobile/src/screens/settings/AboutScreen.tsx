import { Image } from 'expo-image';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiagnosticsGroup } from './DiagnosticsGroup';
import appIcon from '../../../assets/icon.png';
import {
  Header,
  Icon,
  ListRow,
  Screen,
  ScrollContent,
  SettingsGroup,
  Text,
} from '../../components/primitives';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { useOpenUrl } from '../../hooks/device/useOpenUrl';
import { useAdapters, useServices } from '../../store/services';
import { radii, spacing } from '../../theme/tokens.generated';

interface LinkRowProps {
  label: string;
  description?: string;
  url: string;
}

const DATA_SOURCES = [
  {
    repository: 'WarHub/warhub-catalog',
    descriptionKey: 'settings.about.catalogCredit',
    copyright: '© 2026 WarHub',
  },
  {
    repository: 'Arcturus5404/miniature-paints',
    descriptionKey: 'settings.about.baseCredit',
    copyright: '© 2022 Rick Fleuren',
  },
  { repository: 'sgwkzy/colorack', descriptionKey: 'settings.about.namesCredit', copyright: null },
  {
    repository: 'Secuter/ColorConversion',
    descriptionKey: 'settings.about.chartCredit',
    copyright: null,
  },
  { repository: 'juhyxx/samec', descriptionKey: 'settings.about.chartCredit', copyright: null },
  {
    repository: 'liadhoro-bot/obsidian-gallery',
    descriptionKey: 'settings.about.chartCredit',
    copyright: null,
  },
] as const;

function LinkRow({ url, ...rowProps }: LinkRowProps): ReactNode {
  const openUrl = useOpenUrl();
  const trailing = <Icon icon={ArrowUpRight} size={18} color="tertiaryText" />;
  return <ListRow {...rowProps} role="link" trailing={trailing} onPress={() => openUrl(url)} />;
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().device;
  const { serverUrl } = useServices();
  const { standardsNotice } = useCatalog();
  return (
    <Screen>
      <Header title={t('settings.about.title')} />
      <ScrollContent>
        <View style={styles.identity}>
          <Image source={appIcon} accessibilityLabel={t('common.appName')} style={styles.icon} />
          <Text variant="headline">{t('common.appName')}</Text>
          <Text color="tertiaryText">{t('settings.about.version', { version: appVersion })}</Text>
        </View>
        <SettingsGroup>
          <LinkRow label={t('settings.about.website')} url={serverUrl} />
          <LinkRow label={t('subscription.terms')} url={`${serverUrl}/terms`} />
          <LinkRow label={t('subscription.privacy')} url={`${serverUrl}/privacy`} />
        </SettingsGroup>
        <DiagnosticsGroup />
        <SettingsGroup
          title={t('settings.about.creditsTitle')}
          footer={t('settings.about.creditsFooter')}
        >
          {DATA_SOURCES.map(({ repository, descriptionKey, copyright }) => (
            <LinkRow
              key={repository}
              label={repository}
              description={[t(descriptionKey), copyright].filter(Boolean).join('\n')}
              url={`https://github.com/${repository}`}
            />
          ))}
        </SettingsGroup>
        <SettingsGroup
          title={t('settings.about.standardsTitle')}
          footer={t('settings.about.standardsFooter')}
        >
          <Text variant="metadata" color="secondaryText" style={styles.notice}>
            {standardsNotice}
          </Text>
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  icon: { width: 88, height: 88, marginBottom: spacing.sm, borderRadius: radii.group },
  notice: { padding: spacing.lg },
});
