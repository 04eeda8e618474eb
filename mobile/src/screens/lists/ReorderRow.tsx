import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  type ReorderableListReorderEvent,
  useReorderableDrag,
} from 'react-native-reorderable-list';

import { PaintRowLayout } from '../../components/paint/PaintRowLayout';
import { Swatch } from '../../components/paint/Swatch';
import { Icon, IconButton, Touchable } from '../../components/primitives';
import type { Paint } from '../../domain/catalog/paint';
import { formatPaintTitle } from '../../domain/lists/formatPaint';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { useAdapters } from '../../store/services';
import { createThemedStyles } from '../../theme/createThemedStyles';

interface ReorderRowProps {
  paint: Paint;
  index: number;
  isLast: boolean;
  onMove: (move: ReorderableListReorderEvent) => void;
}

export const ReorderRow = memo(function ReorderRow({
  paint,
  index,
  isLast,
  onMove,
}: ReorderRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { haptics } = useAdapters();
  const startDrag = useReorderableDrag();
  const labelValues = { paint: formatPaintTitle(paint, language) };
  return (
    <View style={styles.row}>
      <PaintRowLayout
        paint={paint}
        leading={<Swatch paint={paint} size={40} />}
        trailing={
          <>
            <IconButton
              icon={ArrowUp}
              variant="tonal"
              label={t('lists.reorder.moveUp', labelValues)}
              isDisabled={index === 0}
              onPress={() => onMove({ from: index, to: index - 1 })}
            />
            <IconButton
              icon={ArrowDown}
              variant="tonal"
              label={t('lists.reorder.moveDown', labelValues)}
              isDisabled={isLast}
              onPress={() => onMove({ from: index, to: index + 1 })}
            />
            <Touchable
              // A screen reader cannot drag; its tap would start a drag that never ends.
              aria-hidden
              tabIndex={-1}
              testID="dragHandle"
              onPressIn={() => {
                haptics.playLightImpact();
                startDrag();
              }}
              style={styles.handle}
            >
              <Icon icon={GripVertical} color="tertiaryText" />
            </Touchable>
          </>
        }
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  handle: {
    width: sizes.touchTarget,
    height: 60,
    marginRight: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
