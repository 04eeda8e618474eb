import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DESTINATIONS, type CustomPaintValues } from './useCustomPaintForm';
import { ColorPicker } from '../../components/color/ColorPicker';
import { ChipField } from '../../components/form/ChipField';
import { ChoiceChips, FormTextField, RowGroup, SwitchRow } from '../../components/primitives';
import { ATTRIBUTE_KEY_BY_APPEARANCE } from '../../domain/catalog/convertCustomPaint';
import { APPEARANCE_CATEGORIES } from '../../domain/catalog/paint';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { spacing } from '../../theme/tokens.generated';

interface FieldProps {
  control: Control<CustomPaintValues>;
}

const MAX_TEXT_LENGTH = 100;

export function TextFields({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const fieldProps = { control, maxLength: MAX_TEXT_LENGTH, autoCorrect: false };
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="brandName"
        label={t('catalog.customPaint.brand')}
        autoCapitalize="words"
      />
      <FormTextField
        {...fieldProps}
        name="code"
        label={t('catalog.customPaint.code')}
        autoCapitalize="characters"
      />
      <FormTextField
        {...fieldProps}
        name="name"
        label={t('catalog.customPaint.name')}
        autoCapitalize="words"
      />
    </>
  );
}

export function DestinationField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'destination' });
  const options = DESTINATIONS.map(value => ({
    value,
    label: t(`catalog.customPaint.destinations.${value}`),
  }));
  return (
    <ChipField label={t('catalog.customPaint.addTo')}>
      <ChoiceChips options={options} value={field.value} onChange={field.onChange} />
    </ChipField>
  );
}

export function AppearanceField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const getAttributeLabel = useAttributeLabel();
  const { field } = useController({ control, name: 'appearanceCategory' });
  const options = APPEARANCE_CATEGORIES.map(value => ({
    value,
    label: getAttributeLabel(ATTRIBUTE_KEY_BY_APPEARANCE[value]),
  }));
  return (
    <ChipField label={t('catalog.filter.finish')}>
      <ChoiceChips options={options} value={field.value} onChange={field.onChange} />
    </ChipField>
  );
}

export function ColorField({ control }: FieldProps): ReactNode {
  const { t } = useTranslation();
  const hasColor = useController({ control, name: 'hasColor' }).field;
  const hex = useController({ control, name: 'hex' }).field;
  const isHexInputValid = useController({ control, name: 'isHexInputValid' }).field;

  function changeHasColor(value: boolean): void {
    hasColor.onChange(value);
    isHexInputValid.onChange(true);
  }

  function changeHex(value: string): void {
    hex.onChange(value);
    isHexInputValid.onChange(true);
  }

  return (
    <RowGroup>
      <SwitchRow
        label={t('catalog.customPaint.hasColor')}
        description={t('catalog.customPaint.hasColorHint')}
        value={hasColor.value}
        onChange={changeHasColor}
      />
      {hasColor.value && (
        <View style={styles.picker}>
          <ColorPicker
            initialHex={hex.value}
            onChange={changeHex}
            onInvalidInput={() => isHexInputValid.onChange(false)}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ picker: { padding: spacing.lg } });
