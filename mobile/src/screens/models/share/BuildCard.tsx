import { uniq } from 'es-toolkit';
import type { ComponentProps, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatBuildFacts } from './formatBuildFacts';
import { AttachmentImage } from '../../../components/attachments/AttachmentImage';
import { PaletteStrip } from '../../../components/paint/PaletteStrip';
import { Swatch } from '../../../components/paint/Swatch';
import { Text } from '../../../components/primitives';
import { getPaintName } from '../../../domain/catalog/paintNames';
import type { Attachment } from '../../../domain/inventory/attachment';
import type { Model } from '../../../domain/inventory/model';
import {
  formatPaintTitle,
  formatShortPaintTitle,
  hasBareNumber,
} from '../../../domain/lists/formatPaint';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { listPaintUsages, type PaintUsages } from '../../../domain/plan/listPaintUsages';
import { useLanguage } from '../../../hooks/localization/useLanguage';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radii } from '../../../theme/tokens.generated';

interface BuildCardProps {
  ref: Ref<View>;
  model: Model;
  stash: StashIndex;
  photo: Attachment | undefined;
  onPhotoLoadEnd: () => void;
}

const MAX_ONE_COLUMN_COUNT = 3;
const MAX_TWO_COLUMN_COUNT = 16;

function getColumnCount(paintCount: number): number {
  if (paintCount <= MAX_ONE_COLUMN_COUNT) return 1;
  return paintCount <= MAX_TWO_COLUMN_COUNT ? 2 : 3;
}

/** The picture is for other people, so it ignores this device's text size. */
function CardText(props: ComponentProps<typeof Text>): ReactNode {
  return <Text allowFontScaling={false} {...props} />;
}

function PaintCell({
  paint,
  usages,
  columnCount,
}: PaintUsages & { columnCount: number }): ReactNode {
  const styles = useStyles();
  const language = useLanguage();
  const isDense = columnCount === 3;
  const title = (columnCount === 1 ? formatPaintTitle : formatShortPaintTitle)(paint, language);
  const name = getPaintName(paint, language);
  const caption = usages.join(', ') || (title.includes(name) ? paint.type?.name : name);
  return (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <Swatch paint={paint} size={isDense ? 26 : 34} radius={radii.full} />
      <View style={styles.fill}>
        <CardText variant={isDense ? 'badge' : 'control'} numberOfLines={2}>
          {hasBareNumber(paint) ? `${paint.brand.name} ${title}` : title}
        </CardText>
        <CardText
          variant="caption"
          color="tertiaryText"
          numberOfLines={isDense ? 1 : 2}
          style={isDense && styles.denseText}
        >
          {caption}
        </CardText>
      </View>
    </View>
  );
}

/** The picture that is shared. */
export function BuildCard({ ref, model, stash, photo, onPhotoLoadEnd }: BuildCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = listPaintUsages(model.requirements, stash);
  const paints = entries.map(({ paint }) => paint);
  const facts = formatBuildFacts(model, t);
  const palette =
    paints.length > 0 ? (
      <PaletteStrip
        paints={paints}
        maxColorCount={12}
        height={120}
        radius={0}
        style={styles.palette}
      />
    ) : (
      <View style={[styles.band, styles.palette]} />
    );
  return (
    // Android can capture only a view that its renderer has not flattened.
    <View ref={ref} collapsable={false} style={styles.card}>
      {photo ? (
        <AttachmentImage
          key={photo.id}
          photo={photo}
          fallback={palette}
          onLoadEnd={onPhotoLoadEnd}
          style={styles.photo}
        />
      ) : (
        palette
      )}
      <View style={styles.body}>
        <View>
          <CardText role="heading" variant="headline">
            {model.name}
          </CardText>
          {facts !== '' && (
            <CardText variant="metadata" color="tertiaryText">
              {facts}
            </CardText>
          )}
        </View>
        <View style={styles.grid}>
          {entries.map(entry => (
            <PaintCell
              key={entry.paint.id}
              {...entry}
              columnCount={getColumnCount(entries.length)}
            />
          ))}
        </View>
        <View style={styles.footer}>
          <CardText variant="caption" color="tertiaryText" style={styles.fill}>
            {uniq(paints.map(paint => paint.brand.name)).join(', ')}
          </CardText>
          <CardText variant="badge" color="accentText">
            {t('common.appName')}
          </CardText>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  card: { backgroundColor: colors.surface },
  photo: { aspectRatio: 1.6 },
  palette: { flexGrow: 1 },
  band: { height: spacing.md, backgroundColor: colors.accent },
  body: { gap: spacing.lg, padding: 20 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginRight: -spacing.md },
  cell: { flexDirection: 'row', gap: spacing.sm, paddingRight: spacing.xs },
  denseText: { fontSize: 10, lineHeight: 13 },
  footer: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  fill: { flex: 1 },
}));
