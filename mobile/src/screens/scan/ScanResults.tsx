import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { LastScan } from './LastScan';
import { ScannedPaintRow } from './ScannedPaintRow';
import type { ScanMode, ScannedPaint, ScanSession } from './useScanSession';
import {
  CardSegment,
  EmptyState,
  SectionHeader,
  useContentStyle,
} from '../../components/primitives';
import { spacing } from '../../theme/tokens.generated';

interface ScanResultsProps {
  mode: ScanMode;
  session: ScanSession;
  onLink: () => void;
  onTypeBarcode: () => void;
}

export function ScanResults({ mode, session, onLink, onTypeBarcode }: ScanResultsProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { lastScan } = session;
  const scannedPaints = mode === 'add' ? session.scannedPaints : [];
  const isLastScanShown = lastScan !== null && (mode === 'check' || lastScan.paints.length !== 1);

  // The newest result is at the top, where an unknown barcode must not go unnoticed.
  const listRef = useRef<FlatList<ScannedPaint>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [lastScan]);

  return (
    <FlatList
      ref={listRef}
      data={scannedPaints}
      keyExtractor={({ paint }) => paint.id}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {isLastScanShown && (
            <LastScan
              {...lastScan}
              onChoosePaint={paint => session.choosePaint(lastScan.barcode, paint)}
              onLink={onLink}
            />
          )}
          {scannedPaints.length > 0 && (
            <SectionHeader title={t('scan.scanned', { count: scannedPaints.length })} />
          )}
        </View>
      }
      ListEmptyComponent={
        isLastScanShown ? null : (
          <EmptyState
            title={t(`scan.empty.${mode}.title`)}
            message={t(`scan.empty.${mode}.message`)}
            secondaryAction={{ label: t('scan.manual.open'), onPress: onTypeBarcode }}
          />
        )
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === scannedPaints.length - 1}>
          <ScannedPaintRow {...item} isNewest={index === 0} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, marginBottom: 10 } });
