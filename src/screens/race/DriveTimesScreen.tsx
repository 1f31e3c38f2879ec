// Every drive time that the user may set, or with route parameters the one for a single stop.
import { useNavigation } from '@react-navigation/native';
import { bounds } from '@shared/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getChangedValues, FormNumber, useSchemaForm } from '@/components/forms';
import { DetailScreen, EmptyState, FormScreen, Row, Section, Stack, Text } from '@/components/ui';
import type { Van } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import { type DriveField, getStopFieldName, listDriveSections } from './driveFields';

export type DriveTimesParams = { van: Van; exchangeNumber: number } | undefined;

function buildSchema(fields: DriveField[]) {
  const { min, max } = bounds.driveMin;
  const message = i18n.t('race.driveTimes.bounds', { min, max });
  const minutes = z.number().int(message).min(min, message).max(max, message);
  return z.object(
    Object.fromEntries(
      fields.map(({ name, placeholder }) => [name, placeholder ? minutes.nullable() : minutes]),
    ),
  );
}

const splitIntoRows = (fields: DriveField[], columnCount: number): DriveField[][] =>
  fields.flatMap((_, index) => (index % columnCount === 0 ? [fields.slice(index, index + columnCount)] : []));

export function DriveTimesScreen({ route: { params } }: { route: { params?: DriveTimesParams } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const columnCount = useHasLargeText() ? 1 : 2;
  // The fields are fixed on opening, so that a sync cannot add or remove one while the user types.
  const [sections] = useState(() => listDriveSections(team, me, format));
  const fields = sections.flatMap((section) => section.fields);
  const [schema] = useState(() => buildSchema(fields));
  const form = useSchemaForm(schema, Object.fromEntries(fields.map(({ name, minutes }) => [name, minutes])));
  const onlyField =
    params && fields.find(({ name }) => name === getStopFieldName(params.van, params.exchangeNumber));

  const submit = form.handleSubmit(async (values) => {
    const changed = getChangedValues(form, values);
    const patches = fields.flatMap(({ name, buildPatch }) =>
      name in changed ? buildPatch(values[name] ?? null) : [],
    );
    if (patches.length === 0 || (await save(patches, t('race.driveTimes.saved', { count: patches.length }))))
      navigation.goBack();
  });

  if (fields.length === 0)
    return (
      <DetailScreen exit="close" title={t('race.driveTimes.title')}>
        <EmptyState icon="car-clock" {...t('race.driveTimes.empty', { returnObjects: true })} />
      </DetailScreen>
    );

  const renderField = ({ name, label, hint, placeholder }: DriveField) => (
    <FormNumber
      key={name}
      {...{ name, label, hint, placeholder }}
      control={form.control}
      places={0}
      unit={t('race.driveTimes.unit')}
      grow={!onlyField}
      autoFocus={!!onlyField}
    />
  );

  return (
    <FormScreen
      title={t(onlyField ? 'race.driveTimes.singleTitle' : 'race.driveTimes.title')}
      isDirty={form.formState.isDirty}
      onSave={submit}
    >
      <Text tone="secondary">{t(onlyField ? 'race.driveTimes.singleIntro' : 'race.driveTimes.intro')}</Text>
      {onlyField
        ? renderField(onlyField)
        : sections.map((section) => (
            <Section key={section.title} title={section.title}>
              <Stack gap="lg">
                {splitIntoRows(section.fields, columnCount).map((row) => (
                  <Row key={row[0]?.name} gap="md" align="flex-start">
                    {row.map(renderField)}
                    {row.length < columnCount && <Stack grow />}
                  </Row>
                ))}
              </Stack>
            </Section>
          ))}
    </FormScreen>
  );
}
