import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { getPaintName } from '../../domain/catalog/paintNames';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { Text } from '../primitives';

/** The code in bold, then the name in the app's language. */
export function PaintTitle({ paint }: { paint: Paint }): ReactNode {
  const { fontScale } = useWindowDimensions();
  const name = getPaintName(paint, useLanguage());
  return (
    <Text numberOfLines={Math.ceil(fontScale) + 2}>
      {paint.code !== null && <Text variant="bodyStrong">{paint.code}</Text>}
      {paint.code === null ? name : ` ${name}`}
    </Text>
  );
}
