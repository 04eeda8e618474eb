import { useTranslation } from 'react-i18next';

interface TextRules {
  maxLength: number;
  isOptional?: boolean;
}

/** Returns a function that yields the error message for a text, or undefined when it is valid. */
export function useTextValidator({
  maxLength,
  isOptional = false,
}: TextRules): (text: string) => string | undefined {
  const { t } = useTranslation();
  return text => {
    if (text.trim() === '' && !isOptional) return t('forms.required');
    return text.length > maxLength ? t('forms.tooLong', { maxLength }) : undefined;
  };
}
