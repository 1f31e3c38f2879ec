import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DisplayNameField } from '@/components/account/DisplayNameField';
import { useSchemaForm } from '@/components/forms';
import { FormScreen } from '@/components/ui';
import { useAccount, useAccountActions } from '@/hooks/useAccount';
import { useMe } from '@/hooks/useTeam';
import { displayNameSchema } from '../teams/schemas';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { rename } = useAccountActions();
  const account = useAccount();
  const current = useMe().name || account.displayName;
  const { control, handleSubmit, formState } = useSchemaForm(displayNameSchema, { displayName: current });

  const save = handleSubmit(async ({ displayName }) => {
    if (displayName === current || (await rename(displayName))) navigation.goBack();
  });

  return (
    <FormScreen title={t('settings.editName')} isDirty={formState.isDirty} onSave={save}>
      <DisplayNameField control={control} name="displayName" autoFocus />
    </FormScreen>
  );
}
