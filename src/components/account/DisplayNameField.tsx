import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms';
import type { Binding } from '@/components/forms/useBoundField';
import type { TextFieldProps } from '@/components/ui';

export function DisplayNameField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & Pick<TextFieldProps, 'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'>,
) {
  const { t } = useTranslation();
  return (
    <FormText
      label={t('teams.name.label')}
      hint={t('teams.name.hint')}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
