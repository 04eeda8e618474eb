import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipField } from '../../../components/form/ChipField';
import { ChoiceChips, SwitchRow } from '../../../components/primitives';
import { MODEL_SORT_ORDERS } from '../../../domain/models/sortModels';
import { useModelView } from '../../../store/viewStores';
import { spacing } from '../../../theme/tokens.generated';

/** The sort order and the disposed toggle, which apply to every search. */
export function ModelViewFields(): ReactNode {
  const { t } = useTranslation();
  const [view, updateView] = useModelView();
  return (
    <>
      <ChipField label={t('models.filter.sortBy')}>
        <ChoiceChips
          options={MODEL_SORT_ORDERS.map(value => ({
            value,
            label: t(`models.sortOrder.${value}`),
          }))}
          value={view.sortOrder}
          onChange={sortOrder => updateView({ sortOrder })}
        />
      </ChipField>
      <View style={styles.switchRow}>
        <SwitchRow
          label={t('models.filter.showDisposed')}
          value={view.isDisposedShown}
          onChange={isDisposedShown => updateView({ isDisposedShown })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ switchRow: { marginHorizontal: -spacing.lg } });
