import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Paint } from '../../domain/catalog/paint';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { joinMetadata } from '../joinMetadata';
import { Text } from '../primitives';

interface PaintMetadataProps {
  paint: Paint;
  /** Defaults to the brand, binder and finish. */
  text?: string;
  /** Highlighted before text. A discontinued paint always has a warning. */
  warning?: string;
}

function findAttributeKey({ attributeKeys }: Paint, group: string): string | undefined {
  return attributeKeys.find(key => key.startsWith(`${group}.`));
}

function describePaint(paint: Paint, getAttributeLabel: (key: string) => string): string {
  const binderKey = findAttributeKey(paint, 'binder');
  const finishKey = findAttributeKey(paint, 'effect') ?? findAttributeKey(paint, 'finish');
  if (binderKey && finishKey) {
    return joinMetadata([
      paint.brand.name,
      getAttributeLabel(binderKey),
      getAttributeLabel(finishKey),
    ]);
  }
  return joinMetadata([paint.brand.name, paint.type?.name]);
}

/** The metadata line of a paint row. */
export function PaintMetadata({ paint, text, warning }: PaintMetadataProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const getAttributeLabel = useAttributeLabel();
  const warnings = joinMetadata([warning, paint.isDiscontinued && t('paint.discontinued')]);
  const details = text ?? describePaint(paint, getAttributeLabel);
  return (
    <Text variant="metadata" color="tertiaryText" numberOfLines={Math.ceil(fontScale)}>
      {warnings !== '' && (
        <Text variant="label" color="warningText">
          {warnings}
        </Text>
      )}
      {warnings !== '' && details !== '' && ' · '}
      {details}
    </Text>
  );
}
