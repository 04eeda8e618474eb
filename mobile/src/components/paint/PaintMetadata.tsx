import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { describePaint } from '../../domain/catalog/describePaint';
import type { Paint } from '../../domain/catalog/paint';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { joinMetadata } from '../joinMetadata';
import { Text } from '../primitives';

export interface PaintMetadataProps {
  paint: Paint;
  /** What the screen adds below the product's description, such as the stock. */
  note?: string;
  /** Highlighted before note. */
  warning?: string;
}

interface MetadataLineProps {
  warning?: string;
  text?: string;
  numberOfLines?: number;
}

function MetadataLine({ warning = '', text = '', numberOfLines }: MetadataLineProps): ReactNode {
  if (warning === '' && text === '') return null;
  return (
    <Text variant="metadata" color="tertiaryText" numberOfLines={numberOfLines}>
      {warning !== '' && (
        <Text variant="label" color="warningText">
          {warning}
        </Text>
      )}
      {warning !== '' && text !== '' && ' · '}
      {text}
    </Text>
  );
}

/** The lines below a paint's name. The description is never cut, since it identifies the product. */
export function PaintMetadata({ paint, note, warning }: PaintMetadataProps): ReactNode {
  const { t } = useTranslation();
  const description = describePaint(paint, useAttributeLabel());
  return (
    <>
      <MetadataLine
        warning={paint.isDiscontinued ? t('paint.discontinued') : undefined}
        text={joinMetadata([...description, paint.type === null && t('catalog.customPaint.badge')])}
      />
      <MetadataLine warning={warning} text={note} numberOfLines={2} />
    </>
  );
}
