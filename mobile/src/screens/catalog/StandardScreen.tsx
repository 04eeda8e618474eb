import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PaintBrowser } from './PaintBrowser';
import { StandardsNotice } from './StandardsNotice';
import { Swatch } from '../../components/paint/Swatch';
import { EmptyState } from '../../components/primitives';
import { collapseVariants } from '../../domain/catalog/collapseVariants';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import type { ScreenProps } from '../../routes/appRoutes';
import { radii, spacing } from '../../theme/tokens.generated';

export function StandardScreen({ navigation, route }: ScreenProps<'Standard'>): ReactNode {
  const { t } = useTranslation();
  const { standard } = route.params;
  const catalog = useCatalog();
  const paints = useMemo(
    () => collapseVariants(catalog.getPaintsWithStandard(standard)),
    [catalog, standard],
  );
  const hex = catalog.getStandardHex(standard);
  const mixAction = {
    label: t('catalog.standards.mix'),
    icon: FlaskConical,
    onPress: () => navigation.push('Mix', { target: { kind: 'standard', standard } }),
  };
  return (
    <PaintBrowser
      title={standard}
      paints={paints}
      searchPlaceholder={t('catalog.standards.searchPlaceholder')}
      menuActions={[hex !== null && mixAction]}
      ListHeaderComponent={
        hex === null ? null : <Swatch paint={{ hex }} radius={radii.card} style={styles.swatch} />
      }
      ListFooterComponent={<StandardsNotice style={styles.notice} />}
      emptyState={
        <EmptyState
          title={t('catalog.standards.noPaints')}
          message={t('catalog.standards.noPaintsHint')}
          action={hex === null ? undefined : mixAction}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  swatch: { width: 'auto', height: 88, margin: spacing.lg, marginBottom: spacing.sm },
  notice: { margin: spacing.lg },
});
