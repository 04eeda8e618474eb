import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { ModelEntryRow } from './ModelEntryRow';
import { ModelQuestions } from './ModelQuestions';
import {
  ActionBar,
  Button,
  Card,
  CardSegment,
  CountTiles,
  SectionHeader,
  useContentStyle,
} from '../../components/primitives';
import { getInitialModelAnswers, getModelOutcomes } from '../../domain/import/modelReview';
import type { ModelEntry } from '../../domain/import/parsing/readModelEntries';
import { planModelImport } from '../../domain/import/planModelImport';
import { getModels } from '../../domain/inventory/selectors';
import { useCommitEdit } from '../../hooks/inventory/useCommitEdit';
import { useInitialInventory } from '../../hooks/inventory/useInitialInventory';
import { useFormatters } from '../../hooks/localization/useFormatters';
import { useAdapters, useInventoryStore, useShopStore } from '../../store/services';
import { spacing } from '../../theme/tokens.generated';

interface ModelReviewStepProps {
  entries: readonly ModelEntry[];
  fileName: string;
  onImported: () => void;
}

export function ModelReviewStep({
  entries,
  fileName,
  onImported,
}: ModelReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { device } = useAdapters();
  const contentStyle = useContentStyle();
  const inventory = useInventoryStore(state => state.inventory);
  const shopsById = useShopStore(state => state.shopsById);
  const { isCommitting, commitEdit } = useCommitEdit(onImported, { isImport: true });
  const [answers, setAnswers] = useState(() => getInitialModelAnswers(entries, fileName));
  // The review stays on screen after its commit, and must not then count its own models.
  const existingModels = getModels(useInitialInventory());
  const outcomes = useMemo(
    () => getModelOutcomes(entries, answers, existingModels),
    [entries, answers, existingModels],
  );
  const newEntries = entries.filter(entry => outcomes[entry.index] === 'new');
  const newCount = newEntries.length;
  const existingCount = outcomes.filter(outcome => outcome === 'existing').length;

  function toggleEntry(index: number): void {
    const isSelectedByIndex = { ...answers.isSelectedByIndex, [index]: outcomes[index] !== 'new' };
    setAnswers({ ...answers, isSelectedByIndex });
  }

  function addModels(): void {
    void commitEdit(
      planModelImport(newEntries, answers, { inventory, shopsById }, device.createUuid),
      t('importing.models.imported', { count: newCount }),
    );
  }

  function getButtonLabel(): string {
    if (newCount === 0) return t('importing.review.nothingNew');
    return answers.dateOrder
      ? t('importing.models.add', { count: newCount })
      : t('importing.models.answerFirst');
  }

  return (
    <>
      <FlatList
        data={entries}
        keyExtractor={entry => String(entry.index)}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <View style={styles.summary}>
            <Card>
              <CountTiles
                tiles={[
                  { label: t('importing.models.new'), value: formatNumber(newCount) },
                  { label: t('importing.models.existing'), value: formatNumber(existingCount) },
                  {
                    label: t('importing.review.section.skipped'),
                    value: formatNumber(entries.length - newCount - existingCount),
                  },
                ]}
              />
            </Card>
            <ModelQuestions entries={entries} answers={answers} onChange={setAnswers} />
            <SectionHeader title={t('importing.models.kits')} />
          </View>
        }
        renderItem={({ item: entry, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <ModelEntryRow
              entry={entry}
              outcome={outcomes[index]}
              onToggle={() => toggleEntry(index)}
            />
          </CardSegment>
        )}
      />
      <ActionBar>
        <Button
          label={getButtonLabel()}
          isDisabled={newCount === 0 || answers.dateOrder === null}
          isBusy={isCommitting}
          onPress={addModels}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.lg, marginBottom: 10 } });
