import { uniq } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RequirementComponent } from '../../domain/inventory/paintRequirement';
import { formatShortPaintTitle } from '../../domain/lists/formatPaint';
import {
  getAlternativePaints,
  resolveComponent,
  type ResolvedComponent,
} from '../../domain/models/readiness';
import type { StashIndex } from '../../domain/models/stashIndex';
import { hasSubstitute } from '../../domain/models/substitutes';
import { useLanguage } from '../../hooks/localization/useLanguage';
import { spacing } from '../../theme/tokens.generated';
import { joinMetadata } from '../joinMetadata';
import { PaintRowLayout } from '../paint/PaintRowLayout';
import { Swatch } from '../paint/Swatch';
import { Badge, Icon, ListRow, Text, useIsNarrowLayout } from '../primitives';

interface StatusBadgeProps {
  resolved: ResolvedComponent;
  stash: StashIndex;
}

interface ComponentRowProps {
  component: RequirementComponent;
  stash: StashIndex;
  /** The usage, or the component's share of a mix. */
  detail: string | null;
  onPress: () => void;
}

function StatusBadge({ resolved, stash }: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, paint, substitute } = resolved;
  if (substitute) {
    return (
      <Badge
        tone="success"
        label={t('requiredPaints.using', { paint: formatShortPaintTitle(substitute, language) })}
      />
    );
  }
  if (status === 'owned') return <Badge tone="success" label={t('paint.owned')} />;
  if (paint && stash.isOnToBuy(paint)) {
    return <Badge tone="accent" label={t('requiredPaints.onToBuy')} />;
  }
  return <Badge tone="warning" label={t('requiredPaints.missing')} />;
}

export function ComponentRow({ component, stash, detail, onPress }: ComponentRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrowLayout();
  const resolved = useMemo(() => resolveComponent(component, stash), [component, stash]);
  const isSubstituteOwned = useMemo(() => hasSubstitute(resolved, stash), [resolved, stash]);
  const { paint } = resolved;
  const badge = <StatusBadge resolved={resolved} stash={stash} />;

  if (!paint) {
    return (
      <ListRow
        leading={
          <Swatch paint={{ hex: component.standard && stash.getStandardHex(component.standard) }} />
        }
        label={component.standard ?? t('requiredPaints.unknownPaint')}
        description={detail ?? undefined}
        trailing={badge}
        onPress={onPress}
      />
    );
  }

  const alternativeCodes = uniq(
    getAlternativePaints(resolved, stash).map(alternative =>
      formatShortPaintTitle(alternative, language),
    ),
  ).filter(code => code !== paint.code);
  const note = joinMetadata([
    detail,
    component.paintIds.length === 0 &&
      t('requiredPaints.anyWithStandard', { standard: component.standard }),
    alternativeCodes.length > 0 &&
      t('requiredPaints.alternatives', { paints: alternativeCodes.join(', ') }),
  ]);
  return (
    <PaintRowLayout
      paint={paint}
      accessory={!isNarrow && badge}
      onPress={onPress}
      note={note}
      footer={
        <>
          {isSubstituteOwned && (
            <View style={styles.hint}>
              <Icon icon={ArrowLeftRight} size={13} color="accentText" />
              <Text variant="label" color="accentText" style={styles.hintText}>
                {t('requiredPaints.substituteOwned')}
              </Text>
            </View>
          )}
          {isNarrow && <View style={styles.badgeLine}>{badge}</View>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  hintText: { flexShrink: 1 },
  badgeLine: { flexDirection: 'row', paddingTop: spacing.xs },
});
