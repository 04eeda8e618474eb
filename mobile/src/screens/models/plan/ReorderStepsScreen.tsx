import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Swatch } from '../../../components/paint/Swatch';
import { useStepPaints } from '../../../components/plan/useStepPaints';
import {
  ActionBar,
  Button,
  Header,
  IconButton,
  ListRow,
  RowGroup,
  Screen,
  ScrollContent,
  SectionHeader,
} from '../../../components/primitives';
import type { PaintRequirement } from '../../../domain/inventory/paintRequirement';
import { groupByPart, type PlanPart } from '../../../domain/plan/planParts';
import { useDispatchEdit } from '../../../hooks/inventory/useDispatchEdit';
import { useStashIndex } from '../../../hooks/inventory/useStashIndex';
import { useModel } from '../../../hooks/models/useModels';
import type { ScreenProps } from '../../../routes/appRoutes';
import { spacing } from '../../../theme/tokens.generated';

/** The steps that move together: one step, or all steps of a part. */
type StepGroup = PlanPart['steps'];

interface PositionProps {
  modelId: string;
  groups: readonly StepGroup[];
  index: number;
}

function MoveButtons({
  modelId,
  groups,
  index,
  name,
}: PositionProps & { name: string }): ReactNode {
  const { t } = useTranslation();
  const dispatchEdit = useDispatchEdit();

  function swapWithPrevious(groupIndex: number): void {
    const requirementIds = groups[groupIndex]!.map(({ id }) => id);
    const beforeId = groups[groupIndex - 1]![0].id;
    void dispatchEdit({ type: 'moveRequirements', modelId, requirementIds, beforeId });
  }

  return (
    <View style={styles.buttons}>
      <IconButton
        icon={ArrowUp}
        variant="tonal"
        label={t('lists.reorder.moveUp', { paint: name })}
        isDisabled={index === 0}
        onPress={() => swapWithPrevious(index)}
      />
      <IconButton
        icon={ArrowDown}
        variant="tonal"
        label={t('lists.reorder.moveDown', { paint: name })}
        isDisabled={index === groups.length - 1}
        onPress={() => swapWithPrevious(index + 1)}
      />
    </View>
  );
}

function MovableStep({ step, ...position }: PositionProps & { step: PaintRequirement }): ReactNode {
  const { color, title } = useStepPaints(step, useStashIndex());
  return (
    <ListRow
      leading={<Swatch paint={color} size={36} />}
      label={title}
      description={step.usage ?? undefined}
      trailing={<MoveButtons {...position} name={title} />}
    />
  );
}

export function ReorderStepsScreen({ navigation, route }: ScreenProps<'ReorderSteps'>): ReactNode {
  const { modelId } = route.params;
  const { t } = useTranslation();
  const parts = groupByPart(useModel(modelId)?.requirements ?? []);

  function renderPart({ name, steps }: PlanPart, partIndex: number): ReactNode {
    const title = name ?? t('plan.otherSteps');
    const stepGroups = steps.map((step): StepGroup => [step]);
    return (
      <View key={name ?? ''}>
        {parts.length > 1 && (
          <View style={styles.partHeader}>
            <SectionHeader title={title} style={styles.partTitle} />
            <MoveButtons
              modelId={modelId}
              groups={parts.map(part => part.steps)}
              index={partIndex}
              name={title}
            />
          </View>
        )}
        <RowGroup>
          {steps.map((step, index) => (
            <MovableStep
              key={step.id}
              modelId={modelId}
              groups={stepGroups}
              index={index}
              step={step}
            />
          ))}
        </RowGroup>
      </View>
    );
  }

  return (
    <Screen>
      <Header title={t('plan.reorder')} />
      <ScrollContent>{parts.map(renderPart)}</ScrollContent>
      <ActionBar>
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.sm },
  partHeader: { flexDirection: 'row', paddingRight: spacing.lg, paddingBottom: spacing.xs },
  partTitle: { flex: 1 },
});
