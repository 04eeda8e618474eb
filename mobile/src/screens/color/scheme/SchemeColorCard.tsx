import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormatDeltaE } from '../../../components/color/useFormatDeltaE';
import { Swatch } from '../../../components/paint/Swatch';
import { Card, IconButton, Text, Touchable } from '../../../components/primitives';
import { isCloseDeltaE } from '../../../domain/color/deltaE';
import type { PaintMatch } from '../../../domain/color/paintMatch';
import { type MatchedSchemeColor, SCHEME_MATCH_COUNT } from '../../../domain/color/schemes';
import { formatPaintTitle, formatShortPaintTitle } from '../../../domain/lists/formatPaint';
import { useLanguage } from '../../../hooks/localization/useLanguage';
import { useAppNavigation } from '../../../routes/appRoutes';
import { radii, spacing } from '../../../theme/tokens.generated';

function MatchTile({ paint, deltaE }: PaintMatch): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const value = useFormatDeltaE()(deltaE);
  const columnCount = Math.round(SCHEME_MATCH_COUNT / Math.max(1, useWindowDimensions().fontScale));
  return (
    <Touchable
      aria-label={t('color.scheme.matchLabel', { paint: formatPaintTitle(paint, language), value })}
      onPress={() => navigation.push('PaintDetail', { paintId: paint.id })}
      style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <Swatch paint={paint} radius={radii.chip} style={styles.swatch} />
      <Text variant="badge" align="center" numberOfLines={1}>
        {formatShortPaintTitle(paint, language)}
      </Text>
      <Text
        variant="caption"
        align="center"
        color={isCloseDeltaE(deltaE) ? 'successText' : 'tertiaryText'}
      >
        {t('color.deltaE', { value })}
      </Text>
    </Touchable>
  );
}

export const SchemeColorCard = memo(function SchemeColorCard({
  color,
}: {
  color: MatchedSchemeColor;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const role = t(`color.scheme.roles.${color.role}.name`);
  return (
    <Card aria-label={role} style={styles.card}>
      <View style={styles.header}>
        <Swatch paint={color} size={36} radius={radii.full} />
        <View style={styles.texts}>
          <Text role="heading" variant="bodyStrong">
            {role}
          </Text>
          <Text variant="metadata" color="tertiaryText">
            {t(`color.scheme.roles.${color.role}.purpose`)}
          </Text>
        </View>
        <IconButton
          icon={FlaskConical}
          variant="tonal"
          label={t('color.scheme.mixColor', { role })}
          onPress={() => navigation.push('Mix', { target: { kind: 'color', hex: color.hex } })}
        />
      </View>
      {color.matches.length > 0 && (
        <View style={styles.tiles}>
          {/* Keyed by rank, so that a drag updates the tiles instead of mounting new ones. */}
          {color.matches.map((match, rank) => (
            <MatchTile key={rank} {...match} />
          ))}
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.xs },
  texts: { flex: 1 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm, marginHorizontal: -3 },
  tile: { paddingHorizontal: 3 },
  swatch: { width: '100%', height: 36, marginBottom: spacing.xs },
});
