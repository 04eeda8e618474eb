import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MatchingLine } from './MatchingLine';
import type { ModelCardProps } from './ModelCard';
import { formatKit } from '../../../components/model/formatKit';
import { ModelStatusBadge } from '../../../components/model/ModelStatusBadge';
import { ModelThumbnail } from '../../../components/model/ModelThumbnail';
import { AccessoryLayout, Text, Touchable } from '../../../components/primitives';
import { useAppNavigation } from '../../../routes/appRoutes';
import { spacing } from '../../../theme/tokens.generated';

const THUMBNAIL_SIZE = 40;

/** A model in the compact view. */
export const ModelRow = memo(function ModelRow({
  model,
  stash,
  matchingLine,
}: ModelCardProps): ReactNode {
  const navigation = useAppNavigation();
  const kitText = formatKit(model);
  return (
    <Touchable
      onPress={() => navigation.navigate('Model', { modelId: model.id })}
      style={styles.row}
    >
      <ModelThumbnail model={model} stash={stash} width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
      <AccessoryLayout accessory={<ModelStatusBadge model={model} />}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {model.name}
        </Text>
        {kitText !== '' && (
          <Text variant="metadata" color="tertiaryText" numberOfLines={1}>
            {kitText}
          </Text>
        )}
        {matchingLine && <MatchingLine line={matchingLine} />}
      </AccessoryLayout>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
  },
});
