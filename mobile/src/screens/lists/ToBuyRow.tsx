import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { describeModels } from './describeModels';
import { SwipeToRemove } from './SwipeToRemove';
import { joinMetadata } from '../../components/joinMetadata';
import { PaintRow } from '../../components/paint/PaintRow';
import type { SelectablePaintProps } from '../../components/paint/usePaintPressHandlers';
import { SelectionMark, Touchable } from '../../components/primitives';
import { formatPaintTitle, formatShortPaintTitle } from '../../domain/lists/formatPaint';
import { planToBuyEdits } from '../../domain/ownership/ownershipEdits';
import { useDispatchEdit } from '../../hooks/inventory/useDispatchEdit';
import { useGetOwnership, useGroupState } from '../../hooks/inventory/useOwnership';
import { usePaintActions } from '../../hooks/inventory/usePaintActions';
import { useFreezableValue } from '../../hooks/inventory/useRowFreeze';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { useModelsNeedingPaint } from '../../hooks/models/useModelsByPaint';
import type { ListView } from '../../store/listViewStore';
import { sizes } from '../../theme/tokens.generated';

interface ToBuyRowProps extends SelectablePaintProps {
  groupedBy: ListView['order'];
}

function BoughtCheckbox({ paint }: Pick<SelectablePaintProps, 'paint'>): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { owned, toBuy, markBought } = usePaintActions(paint);
  const isBought = owned && !toBuy;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isBought}
      aria-label={t('lists.shopping.markBought', { paint: formatPaintTitle(paint, language) })}
      // A bought row stays for a moment; a second tap must not buy again.
      onPress={() => toBuy && markBought()}
      style={styles.checkbox}
    >
      <SelectionMark isSelected={isBought} />
    </Touchable>
  );
}

/** A shopping list row: why the paint is needed, and a checkbox that moves it to the stash. */
export const ToBuyRow = memo(function ToBuyRow({
  groupedBy,
  ...rowProps
}: ToBuyRowProps): ReactNode {
  const { paint, isSelected } = rowProps;
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatchEdit = useDispatchEdit();
  const getOwnership = useGetOwnership();
  const { owned, toBuy, isLowStock } = useFreezableValue(useGroupState(paint));
  const models = useModelsNeedingPaint()(paint);

  function removePaint(): void {
    void dispatchEdit(planToBuyEdits(getOwnership(), [paint], false), {
      undoMessage: t('paint.removedFromToBuy', { paint: formatShortPaintTitle(paint, language) }),
    });
  }

  const stockNote =
    owned && toBuy && t(isLowStock ? 'stock.runningLow' : 'lists.shopping.alreadyOwned');
  const modelNote = groupedBy !== 'model' && describeModels(t, 'forModel', models);
  return (
    <SwipeToRemove isEnabled={isSelected === undefined} onRemove={removePaint}>
      <PaintRow
        {...rowProps}
        note={joinMetadata([stockNote, modelNote])}
        trailing={<BoughtCheckbox paint={paint} />}
      />
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  checkbox: {
    width: sizes.touchTarget,
    height: 56,
    marginRight: -5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
