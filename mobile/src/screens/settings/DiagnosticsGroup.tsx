import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, SettingsGroup } from '../../components/primitives';
import { useReportError } from '../../hooks/device/useReportError';
import { useAdapters } from '../../store/services';

export function DiagnosticsGroup(): ReactNode {
  const { t } = useTranslation();
  const { device, logger, sharing } = useAdapters();
  const reportError = useReportError();

  async function shareDiagnostics(): Promise<void> {
    try {
      const text = `Tinlet ${device.appVersion} (${device.platform})\n\n${await logger.readLog()}`;
      await sharing.shareTextFile({
        fileName: 'tinlet-diagnostics.txt',
        mimeType: 'text/plain',
        text,
      });
    } catch (error) {
      reportError('shareDiagnostics', error, t('exporting.shareFailed'));
    }
  }

  return (
    <SettingsGroup footer={t('settings.about.diagnosticsFooter')}>
      <ListRow
        label={t('settings.about.shareDiagnostics')}
        trailing={<Icon icon={Share} size={18} color="tertiaryText" />}
        onPress={shareDiagnostics}
      />
    </SettingsGroup>
  );
}
