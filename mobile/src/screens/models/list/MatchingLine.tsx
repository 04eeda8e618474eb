import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PaintBucket from 'lucide-react-native/icons/paint-bucket';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../components/primitives';
import { formatPaintTitle } from '../../../domain/lists/formatPaint';
import type { ContentLine } from '../../../domain/models/modelContent';
import { useLanguage } from '../../../hooks/localization/useLanguage';
import { spacing } from '../../../theme/tokens.generated';

const ICON_BY_KIND = {
  paint: PaintBucket,
  standard: PaintBucket,
  notes: StickyNote,
  diary: NotebookPen,
};

/** The paint, note or diary text by which a search found a model. */
export function MatchingLine({ line }: { line: ContentLine }): ReactNode {
  const language = useLanguage();
  return (
    <View style={styles.row}>
      <Icon icon={ICON_BY_KIND[line.kind]} size={14} color="accentText" />
      <Text variant="label" color="accentText" numberOfLines={1} style={styles.text}>
        {line.kind === 'paint'
          ? `${line.paint.brand.name} ${formatPaintTitle(line.paint, language)}`
          : line.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingTop: 2 },
  text: { flex: 1 },
});
