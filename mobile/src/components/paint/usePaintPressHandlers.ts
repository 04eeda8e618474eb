import type { Paint } from '../../domain/catalog/paint';
import { useAppNavigation } from '../../routes/appRoutes';

export interface SelectablePaintProps {
  paint: Paint;
  /** undefined outside selection mode. */
  isSelected?: boolean;
  /** Called on a press in selection mode, and on a long press outside it. */
  onToggleSelection?: (paintId: string) => void;
  /** Defaults to opening the paint's detail screen. */
  onPress?: (paint: Paint) => void;
}

interface PressHandlers {
  onPress: () => void;
  onLongPress: (() => void) | undefined;
}

export function usePaintPressHandlers({
  paint,
  isSelected,
  onToggleSelection,
  onPress,
}: SelectablePaintProps): PressHandlers {
  const navigation = useAppNavigation();

  function handlePress(): void {
    if (isSelected !== undefined) onToggleSelection?.(paint.id);
    else if (onPress) onPress(paint);
    else navigation.push('PaintDetail', { paintId: paint.id });
  }

  return {
    onPress: handlePress,
    onLongPress: onToggleSelection && (() => onToggleSelection(paint.id)),
  };
}
