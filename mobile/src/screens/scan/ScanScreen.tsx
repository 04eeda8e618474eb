import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraArea } from './CameraArea';
import { ScanResults } from './ScanResults';
import { useScanSession, type ScanMode } from './useScanSession';
import { PaintPickerSheet } from '../../components/catalog/PaintPickerSheet';
import { Header, IconButton, PromptDialog, Screen, Tabs } from '../../components/primitives';
import { parseBarcode } from '../../domain/barcode/barcode';
import type { ScreenProps } from '../../routes/appRoutes';

const MODES: ScanMode[] = ['check', 'add'];

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const { mode } = route.params;
  const session = useScanSession(mode);
  const [overlay, setOverlay] = useState<'manualEntry' | 'paintPicker' | null>(null);
  const { lastScan, lookUpBarcode, linkBarcode } = session;
  const closeOverlay = (): void => setOverlay(null);

  function submitTypedBarcode(text: string): void {
    closeOverlay();
    lookUpBarcode(parseBarcode(text)!);
  }

  return (
    <Screen>
      <Header
        title={t('scan.title')}
        actions={
          <IconButton
            icon={Keyboard}
            label={t('scan.manual.title')}
            onPress={() => setOverlay('manualEntry')}
          />
        }
      >
        <Tabs
          options={MODES.map(value => ({ value, label: t(`scan.mode.${value}`) }))}
          value={mode}
          onChange={value => navigation.setParams({ mode: value })}
        />
      </Header>

      <CameraArea onBarcode={barcode => overlay === null && lookUpBarcode(barcode)} />
      <ScanResults
        mode={mode}
        session={session}
        onTypeBarcode={() => setOverlay('manualEntry')}
        onLink={() => setOverlay('paintPicker')}
      />

      <PromptDialog
        isVisible={overlay === 'manualEntry'}
        icon={Keyboard}
        title={t('scan.manual.title')}
        label={t('scan.manual.label')}
        inputMode="numeric"
        confirmLabel={t('scan.manual.confirm')}
        validate={text => (parseBarcode(text) ? undefined : t('scan.manual.invalid'))}
        onSubmit={submitTypedBarcode}
        onClose={closeOverlay}
      />
      <PaintPickerSheet
        isVisible={overlay === 'paintPicker'}
        isSingle
        title={t('scan.unknown.link')}
        onSelect={([paint]) => lastScan && paint && linkBarcode(lastScan.barcode, paint)}
        onClose={closeOverlay}
      />
    </Screen>
  );
}
