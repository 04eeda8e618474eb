import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorPicker } from '../../../components/color/ColorPicker';
import { Button, Sheet } from '../../../components/primitives';
import { useTheme } from '../../../theme/ThemeProvider';

interface ColorPickerSheetProps {
  onSelect: (hex: string) => void;
  onClose: () => void;
}

export function ColorPickerSheet({ onSelect, onClose }: ColorPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const initialHex = useTheme().colors.illustrationGreen;
  const [hex, setHex] = useState<string | null>(initialHex);
  return (
    <Sheet isVisible title={t('color.mix.choose.colorTitle')} onClose={onClose}>
      <ColorPicker initialHex={initialHex} onChange={setHex} onInvalidInput={() => setHex(null)} />
      <Button
        label={t('color.mix.choose.findMixes')}
        isDisabled={hex === null}
        onPress={() => hex && onSelect(hex)}
      />
    </Sheet>
  );
}
