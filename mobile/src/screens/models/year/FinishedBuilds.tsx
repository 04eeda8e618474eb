import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ModelThumbnail } from '../../../components/model/ModelThumbnail';
import { Button, Section, Text, Touchable } from '../../../components/primitives';
import type { Model } from '../../../domain/inventory/model';
import type { StashIndex } from '../../../domain/models/stashIndex';
import type { Period } from '../../../domain/models/yearSummary';
import { useFormatters } from '../../../hooks/localization/useFormatters';
import { useAppNavigation } from '../../../routes/appRoutes';
import { spacing } from '../../../theme/tokens.generated';

interface FinishedBuildsProps {
  models: readonly Model[];
  period: Period;
  stash: StashIndex;
}

const PAGE_SIZE = 12;
const CELL_PADDING = spacing.md / 2;

export function FinishedBuilds({ models, period, stash }: FinishedBuildsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatMonth } = useFormatters();
  const { navigate } = useAppNavigation();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  if (models.length === 0) return null;
  return (
    <Section title={t('yearSummary.finished')}>
      <View style={styles.grid}>
        {models.slice(0, shownCount).map(model => (
          <Touchable
            key={model.id}
            onPress={() => navigate('Model', { modelId: model.id })}
            style={styles.cell}
          >
            <ModelThumbnail model={model} stash={stash} height={112} />
            <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
              {model.name}
            </Text>
            <Text variant="metadata" color="tertiaryText">
              {model.finishDate &&
                (period === null
                  ? formatDate(model.finishDate)
                  : formatMonth(model.finishDate, 'long'))}
            </Text>
          </Touchable>
        ))}
      </View>
      {models.length > shownCount && (
        <Button
          label={t('yearSummary.showEarlier')}
          variant="secondary"
          size="medium"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  name: { paddingTop: 6 },
});
