import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, OptionSheet, Text, Touchable } from '../../../components/primitives';
import { LENGTH_UNITS, type LengthUnit } from '../../../domain/scale/scaleConversion';
import { sizes, spacing } from '../../../theme/tokens.generated';

interface UnitButtonProps {
  unit: LengthUnit;
  onChange: (unit: LengthUnit) => void;
}

export function UnitButton({ unit, onChange }: UnitButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={t('color.scale.unitButton', { unit: t(`color.scale.unitNames.${unit}`) })}
        onPress={() => setIsChoosing(true)}
        style={styles.button}
      >
        <Text weight={500} color="secondaryText">
          {t(`color.scale.unitSymbols.${unit}`)}
        </Text>
        <Icon icon={ChevronDown} size={16} color="secondaryText" />
      </Touchable>
      <OptionSheet
        isVisible={isChoosing}
        title={t('color.scale.unit')}
        options={LENGTH_UNITS.map(value => ({ value, label: t(`color.scale.unitNames.${value}`) }))}
        value={unit}
        onChange={onChange}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
