// Adds or edits a leg. Its fields are grouped by the exchange that they are about.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getChangedValues, FormMeasure, FormNumber, FormText, useSchemaForm } from '@/components/forms';
import { Button, DetailScreen, EmptyState, Fact, FormScreen, Section, Text } from '@/components/ui';
import { buildLegPatches, getLegValues } from '@/domain/course/edits';
import { buildDeleteLegPatches, countLockedLegs } from '@/domain/course/order';
import { isDraft } from '@/domain/course/totals';
import type { Leg } from '@/domain/entities';
import { getRealHandoff } from '@/domain/race';
import { useBusy } from '@/hooks/useBusy';
import { useFormat } from '@/hooks/useFormat';
import { useSave, useTeam } from '@/hooks/useTeam';
import { ClosingTimeField } from './ClosingTimeField';
import { useConfirmDisplacement } from '../useConfirmDisplacement';
import { ExchangeSection } from './ExchangeSection';
import { PlaceFields } from './PlaceFields';
import { RouteFields } from './RouteFields';
import { createLegSchema } from './schemas';

export function LegFormScreen({ route: { params } }: { route: { params?: { legId: string } } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const save = useSave();
  const confirmDisplacement = useConfirmDisplacement();
  // Kept on show while the screen closes.
  const [leaving, setLeaving] = useState<Leg>();
  const leg = leaving ?? team.legs.find(({ id }) => id === params?.legId);

  async function remove(target: Leg) {
    if (!(await confirmDisplacement(target.number))) return;
    setLeaving(target);
    if (await save(buildDeleteLegPatches(team, target), t('course.form.deleted', { number: target.number })))
      navigation.goBack();
    else setLeaving(undefined);
  }

  if (!params || leg) return <LegForm leg={leg} isDeleting={!!leaving} onDelete={remove} />;
  return (
    <DetailScreen exit="close" title={t('course.title')}>
      <EmptyState
        icon="map-marker-off-outline"
        title={t('course.form.goneTitle')}
        text={t('course.form.goneText')}
      />
    </DetailScreen>
  );
}

function LegForm({
  leg,
  isDeleting,
  onDelete,
}: {
  leg?: Leg;
  isDeleting: boolean;
  onDelete(leg: Leg): unknown;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const [{ distanceKm, ...opened }] = useState(() => getLegValues(team, leg));
  const form = useSchemaForm(createLegSchema(format), { ...opened, distanceKm: distanceKm ?? undefined });
  const { control } = form;
  const [newProfile, setNewProfile] = useState<Leg['profile']>();
  const [newNumber] = useState(team.legs.length + 1);
  const number = leg?.number ?? newNumber;

  const saveThen = (leave: () => void) =>
    form.handleSubmit(async (values) => {
      const patches = buildLegPatches(team, leg, { ...getChangedValues(form, values), profile: newProfile });
      if (await save(patches, leg ? undefined : t('course.form.added', { number }))) leave();
    })();
  const next = team.legs[number];
  const [isGoingOn, goOn] = useBusy(() =>
    saveThen(() => navigation.dispatch(StackActions.replace('LegForm', { legId: next?.id }))),
  );

  const forecastC = leg?.forecastTempC ?? null;
  return (
    <FormScreen
      title={t(leg ? 'course.leg' : 'course.form.newLeg', { number })}
      isDirty={(form.formState.isDirty || newProfile !== undefined) && !isDeleting}
      onSave={() => saveThen(navigation.goBack)}
      footer={
        next &&
        isDraft(next) && (
          <Button
            variant="tonal"
            label={t('course.form.saveAndNext', { number: next.number })}
            loading={isGoingOn}
            onPress={goOn}
          />
        )
      }
    >
      <RouteFields
        form={form}
        profile={newProfile === undefined ? (leg?.profile ?? null) : newProfile}
        onProfile={setNewProfile}
      />
      <FormText
        control={control}
        name="name"
        label={t('course.form.name')}
        placeholder={t('course.form.legNamePlaceholder')}
        autoCapitalize="words"
      />
      <ExchangeSection side="start" legNumber={number} isAtEdge={number === 1}>
        <PlaceFields control={control} place="start" name="startName" point="startPoint" />
      </ExchangeSection>
      <ExchangeSection side="end" legNumber={number} isAtEdge={number >= team.legs.length}>
        <PlaceFields control={control} place="end" name="endName" point="endPoint" />
        {team.race.vanCount > 0 && (
          <FormNumber
            control={control}
            name="driveMin"
            places={0}
            unit={t('course.form.minutes')}
            label={t('course.form.drive')}
            hint={t('course.form.driveHint')}
          />
        )}
        <ClosingTimeField control={control} name="closesAt" exchangeNumber={number} />
        <FormText
          multiline
          control={control}
          name="note"
          label={t(team.race.vanCount > 0 ? 'course.form.note' : 'course.form.noteWithoutVans')}
          placeholder={t('course.form.notePlaceholder')}
        />
      </ExchangeSection>
      <Section title={t('course.form.weather')}>
        {leg && getRealHandoff(team, number) ? (
          <Text tone="secondary">{t('course.temperatures.finished')}</Text>
        ) : (
          <FormMeasure
            control={control}
            name="typedTempC"
            measure="temperature"
            label={t('course.form.temperature')}
            hint={
              forecastC === null
                ? t('course.form.temperatureHint')
                : t('course.form.forecastHint', { temperature: format.temperature(forecastC) })
            }
          />
        )}
      </Section>
      {leg && number <= countLockedLegs(team) && <Fact icon="lock-outline" text={t('course.form.locked')} />}
      {leg && number > countLockedLegs(team) && (
        <Button
          variant="outline"
          tone="error"
          icon="trash-can-outline"
          label={t('course.form.delete')}
          loading={isDeleting}
          onPress={() => onDelete(leg)}
        />
      )}
    </FormScreen>
  );
}
