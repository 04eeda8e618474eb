import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelCover } from '../../../components/attachments/ModelCover';
import { formatKit } from '../../../components/model/formatKit';
import { ModelStatusBadge } from '../../../components/model/ModelStatusBadge';
import { PaletteStrip } from '../../../components/paint/PaletteStrip';
import {
  AccessoryLayout,
  OptionSheet,
  readableWidthStyle,
  Text,
  Touchable,
  useIsWideLayout,
} from '../../../components/primitives';
import { type Model, MODEL_STATUSES } from '../../../domain/inventory/model';
import { getPaintsInUse, getReadiness } from '../../../domain/models/readiness';
import type { StashIndex } from '../../../domain/models/stashIndex';
import { useEditGuard } from '../../../hooks/account/useEditGuard';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';
import { radii, sizes, spacing } from '../../../theme/tokens.generated';

interface ModelHeroProps {
  model: Model;
  stash: StashIndex;
}

export function ModelHero({ model, stash }: ModelHeroProps): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();
  const isWide = useIsWideLayout();
  const guardEdit = useEditGuard();
  const [isChoosingStatus, setIsChoosingStatus] = useState(false);
  const paints = getPaintsInUse(getReadiness(model.requirements, stash));
  const kitText = formatKit(model);
  const statusButton = (
    <Touchable
      aria-label={t('models.detail.changeStatus', {
        status: t(`models.status.${model.status}`),
      })}
      onPress={guardEdit(() => setIsChoosingStatus(true))}
      style={styles.status}
    >
      <ModelStatusBadge status={model.status} />
    </Touchable>
  );

  return (
    <View style={[readableWidthStyle, styles.hero]}>
      <ModelCover
        model={model}
        style={[styles.photo, isWide && styles.widePhoto]}
        fallback={
          paints.length > 0 && (
            <PaletteStrip
              paints={paints}
              maxColorCount={12}
              height={120}
              radius={radii.card}
              style={styles.palette}
            />
          )
        }
      />
      <View style={styles.titleRow}>
        <AccessoryLayout accessory={statusButton}>
          <Text role="heading" variant="headline">
            {model.name}
          </Text>
          {kitText !== '' && (
            <Text variant="metadata" color="tertiaryText">
              {kitText}
            </Text>
          )}
        </AccessoryLayout>
      </View>
      <OptionSheet
        isVisible={isChoosingStatus}
        title={t('models.fields.status')}
        options={MODEL_STATUSES.map(value => ({ value, label: t(`models.status.${value}`) }))}
        value={model.status}
        onChange={status =>
          dispatchEdit({
            type: 'updateModel',
            modelId: model.id,
            changes: { status },
            previous: { status: model.status },
          })
        }
        onClose={() => setIsChoosingStatus(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  photo: { aspectRatio: 2, borderRadius: radii.card },
  widePhoto: { aspectRatio: 3 },
  palette: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  status: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
