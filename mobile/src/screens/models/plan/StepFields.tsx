import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StepForm } from './useStepForm';
import { ChipField } from '../../../components/form/ChipField';
import { DateField } from '../../../components/form/DateField';
import { Card, Chip, ChipRow, ChoiceChips, TextField } from '../../../components/primitives';
import { TECHNIQUES } from '../../../domain/inventory/paintRequirement';

interface StepFieldsProps {
  form: StepForm;
  /** The parts that the plan already has. */
  partNames: readonly string[];
}

export function StepFields({ form, partNames }: StepFieldsProps): ReactNode {
  const { draft, errors, updateDraft } = form;
  const { t } = useTranslation();
  return (
    <Card>
      <View>
        <TextField
          label={t('plan.part')}
          placeholder={t('plan.editor.partPlaceholder')}
          value={draft.part}
          error={errors.part}
          onChangeText={part => updateDraft({ part })}
        />
        <ChipRow isWrapping>
          <ChoiceChips
            options={partNames.map(name => ({ value: name, label: name }))}
            value={draft.part}
            onChange={part => updateDraft({ part })}
          />
        </ChipRow>
      </View>
      <ChipField label={t('plan.technique')}>
        {TECHNIQUES.map(technique => (
          <Chip
            key={technique}
            label={t(`plan.techniques.${technique}`)}
            isSelected={technique === draft.technique}
            onPress={() =>
              updateDraft({ technique: technique === draft.technique ? null : technique })
            }
          />
        ))}
      </ChipField>
      <TextField
        label={t('requiredPaints.usage')}
        placeholder={t('plan.editor.usagePlaceholder')}
        value={draft.usage}
        error={errors.usage}
        onChangeText={usage => updateDraft({ usage })}
      />
      <TextField
        label={t('plan.editor.note')}
        placeholder={t('plan.editor.notePlaceholder')}
        value={draft.note}
        error={errors.note}
        onChangeText={note => updateDraft({ note })}
      />
      <DateField
        label={t('plan.editor.completedDate')}
        value={draft.completedDate}
        onChange={completedDate => updateDraft({ completedDate })}
        onClear={() => updateDraft({ completedDate: null })}
      />
    </Card>
  );
}
