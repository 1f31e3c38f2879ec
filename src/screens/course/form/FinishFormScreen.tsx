import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { changedValues, useSchemaForm } from '@/components/forms';
import { FormScreen } from '@/components/ui';
import { placePatch, placeValues } from '@/domain/course/edits';
import { useSave, useTeam } from '@/hooks/useTeam';
import { PlaceFields } from './PlaceFields';
import { placeSchema } from './schemas';

export function FinishFormScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const save = useSave();
  const number = team.legs.length;
  const form = useSchemaForm(placeSchema(), placeValues(team, number));
  const submit = form.handleSubmit(async (values) => {
    if (await save([placePatch(team, number, changedValues(form, values))])) navigation.goBack();
  });
  return (
    <FormScreen
      title={t('course.form.finish.title')}
      subtitle={t('course.form.finish.subtitle', { number })}
      isDirty={form.formState.isDirty}
      onSave={submit}
    >
      <PlaceFields control={form.control} place="finish" name="name" point="point" />
    </FormScreen>
  );
}
