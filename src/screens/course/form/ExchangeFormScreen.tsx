// The place and closing time of one exchange, or of the finish.
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getChangedValues, useSchemaForm } from '@/components/forms';
import { Unavailable } from '@/components/roster/Unavailable';
import { FormScreen } from '@/components/ui';
import { buildPlacePatch, getPlaceValues } from '@/domain/course/edits';
import { getExchange } from '@/domain/exchange';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useSave, useTeam } from '@/hooks/useTeam';
import { ClosingTimeField } from './ClosingTimeField';
import { PlaceFields } from './PlaceFields';
import { createExchangeSchema } from './schemas';

export function ExchangeFormScreen({ route }: StaticScreenProps<{ legId: string }>) {
  const { t } = useTranslation();
  const leg = useTeam().legs.find(({ id }) => id === route.params.legId);
  return leg ? <ExchangeForm number={leg.number} /> : <Unavailable title={t('course.title')} lost="leg" />;
}

function ExchangeForm({ number }: { number: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const save = useSave();
  const { short } = useExchangeLabels(number);
  const { closesAt } = getExchange(team, number);
  const form = useSchemaForm(createExchangeSchema(), { ...getPlaceValues(team, number), closesAt });
  const { control } = form;
  const submit = form.handleSubmit(async (values) => {
    if (await save([buildPlacePatch(team, number, getChangedValues(form, values))])) navigation.goBack();
  });
  return (
    <FormScreen
      title={short}
      subtitle={t('course.form.endOfLeg', { number })}
      isDirty={form.formState.isDirty}
      onSave={submit}
    >
      <PlaceFields
        control={control}
        place={number === team.legs.length ? 'finish' : 'end'}
        name="name"
        point="point"
      />
      <ClosingTimeField control={control} name="closesAt" exchangeNumber={number} />
    </FormScreen>
  );
}
