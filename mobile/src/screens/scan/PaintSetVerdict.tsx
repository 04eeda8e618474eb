import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '../../components/joinMetadata';
import { PaintSetRow } from '../../components/paintSet/PaintSetRow';
import { useOwnedShare } from '../../components/paintSet/useOwnedShare';
import { ProgressBar, RowGroup, Text, useAnnouncement } from '../../components/primitives';
import type { PaintSet } from '../../domain/catalog/paintSet';
import { usePaintsOfSet } from '../../hooks/paintSets/usePaintsOfSet';
import { spacing } from '../../theme/tokens.generated';

/** Answers how many paints of a scanned box the user owns. */
export function PaintSetVerdict({ paintSet }: { paintSet: PaintSet }): ReactNode {
  const { t } = useTranslation();
  const paints = usePaintsOfSet(paintSet);
  const { text, fraction } = useOwnedShare(paints);
  useAnnouncement(joinMetadata([paintSet.name, text]));
  return (
    <RowGroup>
      <View style={styles.verdict}>
        <Text variant="subtitle">{text}</Text>
        <ProgressBar label={paintSet.name} fraction={fraction} />
      </View>
      <PaintSetRow paintSet={paintSet} note={t('paintSets.title')} />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ verdict: { gap: spacing.md, padding: spacing.lg } });
