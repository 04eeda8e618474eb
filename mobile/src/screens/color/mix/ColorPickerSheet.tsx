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
  const [hex, setHex] = useState(useTheme().colors.illustrationGreen);
  return (
    <Sheet isVisible title={t('color.mix.choose.colorTitle')} onClose={onClose}>
      <ColorPicker initialHex={hex} onChange={setHex} />
      <Button label={t('color.mix.choose.findMixes')} onPress={() => onSelect(hex)} />
    </Sheet>
  );
}
