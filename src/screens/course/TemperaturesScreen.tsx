// One low and one high, spread over the hours of the legs still to be run.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TemperatureCurve } from '@/components/course/TemperatureCurve';
import { FormMeasure, useSchemaForm } from '@/components/forms';
import { Button, DetailScreen, EmptyState, Fact, FormScreen, Row, Section, Text } from '@/components/ui';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useSave } from '@/hooks/useTeam';
import { legsToCome, spreadTemperatures, temperaturePatches } from '@/projection/temperatures';
import { temperaturesSchema } from './form/schemas';

export function TemperaturesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useClampedTeam();
  const { reached } = useProjection();
  const save = useSave();
  const [schema] = useState(() => temperaturesSchema(format));
  const form = useSchemaForm(schema, {});
  const { control } = form;
  const range = schema.safeParse(useWatch({ control })).data;

  const coming = legsToCome(team);
  const typed = coming.flatMap((timed) =>
    timed.leg.typedTempC === null ? [] : { ...timed, tempC: timed.leg.typedTempC },
  );
  const shown = range ? spreadTemperatures(team, range.lowC, range.highC) : typed;
  const title = t('course.temperatures.title');

  const submit = form.handleSubmit(async ({ lowC, highC }) => {
    const patches = temperaturePatches(spreadTemperatures(team, lowC, highC));
    if (await save(patches, t('course.temperatures.saved'))) navigation.goBack();
  });

  if (coming.length === 0) {
    return (
      <DetailScreen exit="close" title={title}>
        <EmptyState
          icon="thermometer"
          title={t('course.temperatures.emptyTitle')}
          text={t('course.temperatures.emptyText')}
        />
      </DetailScreen>
    );
  }

  return (
    <FormScreen title={title} isDirty={form.formState.isDirty} onSave={submit}>
      <Text tone="secondary">{t('course.temperatures.intro')}</Text>
      <Row gap="md" align="flex-start">
        <FormMeasure
          grow
          control={control}
          name="lowC"
          measure="temperature"
          icon="weather-night"
          label={t('course.temperatures.low')}
        />
        <FormMeasure
          grow
          control={control}
          name="highC"
          measure="temperature"
          icon="weather-sunny"
          label={t('course.temperatures.high')}
        />
      </Row>
      {shown.length > 0 && (
        <Section title={t(range ? 'course.temperatures.spread' : 'course.temperatures.typed')}>
          <TemperatureCurve legs={shown} />
        </Section>
      )}
      {coming.some(({ isProjected }) => !isProjected) && (
        <Fact icon="alert-outline" tone="warning" text={t('course.temperatures.rough')} />
      )}
      {coming.some(({ leg }) => leg.forecastTempC !== null) && (
        <Fact icon="weather-partly-cloudy" text={t('course.temperatures.overForecast')} />
      )}
      {reached > 0 && <Fact icon="lock-outline" text={t('course.temperatures.finished')} />}
      {typed.length > 0 && (
        <Button
          variant="outline"
          tone="error"
          label={t('course.temperatures.clear')}
          onPress={() => save(temperaturePatches(coming), t('course.temperatures.cleared'))}
        />
      )}
    </FormScreen>
  );
}
