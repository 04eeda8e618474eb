import type { ComponentProps, ReactNode } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type TextField } from '../../../components/primitives';
import type {
  ModelFormError,
  ModelFormInput,
  ModelFormValues,
} from '../../../domain/models/modelForm';

export interface ModelFormProps {
  control: Control<ModelFormInput, unknown, ModelFormValues>;
}

interface ModelTextFieldProps
  extends ModelFormProps, Omit<ComponentProps<typeof TextField>, 'label'> {
  name:
    | 'name'
    | 'maker'
    | 'kitNumber'
    | 'scaleDenominator'
    | 'purchaseSource'
    | 'price'
    | 'currency'
    | 'notes';
}

/** A text field of the model form, with the label and error message of name. */
export function ModelTextField({ control, name, ...fieldProps }: ModelTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const error = useFormState({ control, name }).errors[name]?.message as ModelFormError | undefined;
  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name={name}
      label={t(`models.fields.${name}`)}
      error={error && t(`models.errors.${error}`)}
    />
  );
}
