import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { OwnershipVerdict } from './OwnershipVerdict';
import { PaintSetVerdict } from './PaintSetVerdict';
import { ScannedPaintRow } from './ScannedPaintRow';
import { UnresolvedScan } from './UnresolvedScan';
import { getScanKey, type Scan, type ScanMode, type ScanSession } from './useScanSession';
import { OwnSetButton } from '../../components/paintSet/OwnSetButton';
import {
  Button,
  CardSegment,
  EmptyState,
  SectionHeader,
  useContentStyle,
} from '../../components/primitives';
import { LocationField } from '../../components/stock/LocationField';
import { uniqByGroup } from '../../domain/catalog/collapseVariants';
import type { Paint } from '../../domain/catalog/paint';
import { spacing } from '../../theme/tokens.generated';

interface ScanResultsProps {
  mode: ScanMode;
  session: ScanSession;
  /** Lets the user choose the paint of scan. */
  onLink: (scan: Scan) => void;
  onTypeBarcode: () => void;
}

function getResolvedPaint({ paints }: Scan): Paint | undefined {
  return paints.length === 1 ? paints[0] : undefined;
}

function ScanRow({
  scan,
  session,
  onLink,
}: { scan: Scan } & Pick<ScanResultsProps, 'session' | 'onLink'>): ReactNode {
  const paint = getResolvedPaint(scan);
  const rowProps = { isNewest: scan === session.scans[0], onLink: () => onLink(scan) };
  if (paint && scan.outcome)
    return <ScannedPaintRow {...rowProps} paint={paint} outcome={scan.outcome} />;
  return (
    <UnresolvedScan
      {...rowProps}
      scan={scan}
      onChoosePaint={chosenPaint => session.choosePaint(scan, chosenPaint)}
      onDismiss={() => session.dismissScan(scan)}
    />
  );
}

export function ScanResults({ mode, session, onLink, onTypeBarcode }: ScanResultsProps): ReactNode {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const { scannedSet } = session;
  const [lastScan] = session.scans;
  const checkedPaint = mode === 'check' && !scannedSet && lastScan && getResolvedPaint(lastScan);
  const listedScans = session.scans.filter(
    scan => !getResolvedPaint(scan) || (mode === 'add' && scan.outcome),
  );
  const paintCount = uniqByGroup(listedScans.flatMap(scan => getResolvedPaint(scan) ?? [])).length;

  // The newest result is at the top, where an unknown barcode must not go unnoticed.
  const listRef = useRef<FlatList<Scan>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0 }), [lastScan, scannedSet]);

  return (
    <FlatList
      ref={listRef}
      data={listedScans}
      keyExtractor={getScanKey}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {mode === 'add' && (
            <LocationField
              label={t('scan.location')}
              value={session.location}
              onChange={session.setLocation}
            />
          )}
          {scannedSet && <PaintSetVerdict paintSet={scannedSet} />}
          {scannedSet && mode === 'add' && (
            <OwnSetButton key={scannedSet.id} paintSet={scannedSet} location={session.location} />
          )}
          {checkedPaint && (
            <>
              <OwnershipVerdict paint={checkedPaint} />
              <Button
                variant="text"
                size="medium"
                label={t('scan.wrongPaint')}
                onPress={() => onLink(lastScan)}
              />
            </>
          )}
          {paintCount > 0 && <SectionHeader title={t('scan.scanned', { count: paintCount })} />}
        </View>
      }
      ListEmptyComponent={
        checkedPaint || scannedSet ? null : (
          <EmptyState
            title={t(`scan.empty.${mode}.title`)}
            message={t(`scan.empty.${mode}.message`)}
            secondaryAction={{ label: t('scan.manual.open'), onPress: onTypeBarcode }}
          />
        )
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === listedScans.length - 1}>
          <ScanRow scan={item} session={session} onLink={onLink} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, marginBottom: 10 } });
