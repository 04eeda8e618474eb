import { round } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '../../../components/joinMetadata';
import { useFormatCallOut } from '../../../components/model/useFormatCallOut';
import { Swatch } from '../../../components/paint/Swatch';
import { AccessoryLayout, Card, Text, TextField } from '../../../components/primitives';
import { formatPaintTitle } from '../../../domain/lists/formatPaint';
import { getCallOut } from '../../../domain/models/callOut';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { parseAmount } from '../../../domain/plan/mixDraft';
import {
  DROPS_PER_ML,
  getPortions,
  type Portion,
  predictMixHex,
  type StepMix,
  sumAmounts,
} from '../../../domain/plan/stepMix';
import { useLanguage } from '../../../hooks/localization/useLanguage';
import { radii, spacing } from '../../../theme/tokens.generated';

interface MixAmountsProps {
  /** null while an amount is invalid. */
  mix: StepMix | null;
  stash: StashIndex;
}

const DEFAULT_VOLUME_ML = 2;

/** portionMl is 0 for a trace. */
function formatVolume(portionMl: number, t: TFunction): string {
  if (portionMl === 0) return t('requiredPaints.trace');
  const dropCount = Math.round(portionMl * DROPS_PER_ML);
  return joinMetadata([
    t('plan.mix.milliliters', { value: round(portionMl, dropCount === 0 ? 3 : 2) }),
    dropCount === 0 ? t('plan.mix.underOneDrop') : t('plan.mix.drops', { count: dropCount }),
  ]);
}

function PortionRow({
  portion,
  volumeMl,
  stash,
}: {
  portion: Portion;
  volumeMl: number;
  stash: StashIndex;
}): ReactNode {
  const { component, paint, share } = portion;
  const { t } = useTranslation();
  const language = useLanguage();
  const formatCallOut = useFormatCallOut();

  return (
    <View accessible style={styles.row}>
      <Swatch paint={paint ?? { hex: null }} size={20} radius={radii.full} />
      <AccessoryLayout
        accessory={
          <Text variant="control" align="right" isTabular>
            {formatVolume(share * volumeMl, t)}
          </Text>
        }
      >
        <Text variant="metadata" color="secondaryText">
          {paint ? formatPaintTitle(paint, language) : formatCallOut(getCallOut(component, stash))}
        </Text>
      </AccessoryLayout>
    </View>
  );
}

/** The predicted color of mix, and how much of each paint makes a volume that the user types. */
export function MixAmounts({ mix, stash }: MixAmountsProps): ReactNode {
  const { t } = useTranslation();
  const [volumeText, setVolumeText] = useState(String(DEFAULT_VOLUME_ML));
  const volumeMl = parseAmount(volumeText);
  const portions = mix ? getPortions(mix, stash) : [];
  const hex = predictMixHex(portions);
  const totalPercent = mix?.mixUnit === 'percent' ? Math.round(sumAmounts(mix)) : 100;
  return (
    <Card>
      <View style={styles.header}>
        <Swatch paint={{ hex }} size={74} />
        <TextField
          label={t('plan.mix.volume')}
          inputMode="decimal"
          selectTextOnFocus
          suffix="ml"
          value={volumeText}
          error={volumeMl === null && volumeText !== '' ? t('plan.mix.invalidAmount') : undefined}
          onChangeText={setVolumeText}
          style={styles.volume}
        />
      </View>
      {volumeMl !== null &&
        portions.map((portion, index) => (
          <PortionRow key={index} portion={portion} volumeMl={volumeMl} stash={stash} />
        ))}
      {totalPercent !== 100 && (
        <Text variant="metadata" color="warningText">
          {t('plan.mix.total', { value: totalPercent })}
        </Text>
      )}
      {mix && (
        <Text variant="caption" color="tertiaryText">
          {t(hex === null ? 'plan.mix.noPrediction' : 'plan.mix.estimate')}{' '}
          {t('plan.mix.dropSize', { dropCount: DROPS_PER_ML })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.lg },
  volume: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
