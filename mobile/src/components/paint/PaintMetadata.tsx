import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePaint } from '../../domain/catalog/describePaint';
import type { Paint } from '../../domain/catalog/paint';
import { useAttributeLabel } from '../../hooks/catalog/useAttributeLabel';
import { joinMetadata } from '../joinMetadata';
import { Text, wrappingLineStyle } from '../primitives';
import { LocationLabel } from '../stock/LocationLabel';

export interface PaintMetadataProps {
  paint: Paint;
  /** What the screen adds below the product's description, such as the stock. */
  note?: string;
  /** Highlighted before note. */
  warning?: string;
  /** Adds the storage location of an owned paint after note. */
  showsLocation?: boolean;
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
export function PaintMetadata({
  paint,
  note,
  warning,
  showsLocation,
}: PaintMetadataProps): ReactNode {
  const { t } = useTranslation();
  const description = describePaint(paint, useAttributeLabel());
  const noteLine = <MetadataLine warning={warning} text={note} numberOfLines={2} />;
  return (
    <>
      <MetadataLine
        warning={paint.isDiscontinued ? t('paint.discontinued') : undefined}
        text={joinMetadata([...description, paint.type === null && t('catalog.customPaint.badge')])}
      />
      {showsLocation ? (
        <View style={wrappingLineStyle}>
          {noteLine}
          <LocationLabel paint={paint} />
        </View>
      ) : (
        noteLine
      )}
    </>
  );
}
