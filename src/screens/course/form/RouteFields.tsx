// A leg's length and hills: typed, or filled in from a GPX file.
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '@/components/course/ElevationProfile';
import { FormMeasure } from '@/components/forms';
import { Banner, Button, Card, Row } from '@/components/ui';
import { writePoint } from '@/domain/course/coordinates';
import { readGpx } from '@/domain/course/gpx/readGpx';
import { type Route, validateLeg } from '@/domain/course/map/route';
import type { Rejection } from '@/domain/course/rejection';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { getRejectionText } from '@/i18n/importProblems';
import { pickFiles } from '@/services/device/files';
import { useFileReader } from '../import/useFileReader';
import type { LegFields } from './schemas';

interface FileOutcome {
  name: string;
  outcome: Route | Rejection;
}

interface Props {
  form: UseFormReturn<LegFields, unknown, LegFields>;
  profile: Leg['profile'];
  onProfile(profile: Leg['profile']): void;
}

export function RouteFields({ form: { control, setValue }, profile, onProfile }: Props) {
  const { t } = useTranslation();
  const distanceKm = useWatch({ control, name: 'distanceKm' });
  const [file, setFile] = useState<FileOutcome>();

  function fillFields({ name, outcome }: FileOutcome) {
    setFile({ name, outcome });
    if ('cause' in outcome) return;
    const fill = (field: keyof LegFields, value: string | number) =>
      setValue(field, value, { shouldDirty: true, shouldValidate: true });
    fill('distanceKm', outcome.distanceKm);
    fill('startPoint', writePoint(outcome.start));
    fill('endPoint', writePoint(outcome.end));
    onProfile(outcome.hills?.profile ?? null);
    if (!outcome.hills) return;
    fill('gainM', outcome.hills.gainM);
    fill('lossM', outcome.hills.lossM);
  }

  const gpx = useFileReader(
    ([picked], options) => readGpx(picked, options),
    (route, [{ name }]) => fillFields({ name, outcome: 'cause' in route ? route : validateLeg(route) }),
  );

  return (
    <>
      <FormMeasure control={control} name="distanceKm" measure="distance" label={t('course.form.distance')} />
      <Row gap="md" align="flex-start">
        <FormMeasure
          grow
          control={control}
          name="gainM"
          measure="height"
          label={t('course.form.gain')}
          placeholder="0"
        />
        <FormMeasure
          grow
          control={control}
          name="lossM"
          measure="height"
          label={t('course.form.loss')}
          placeholder="0"
        />
      </Row>
      {profile && distanceKm > 0 && (
        <Card gap="none">
          <ElevationProfile heightsM={profile} distanceKm={distanceKm} />
          <Button
            variant="text"
            size="small"
            tone="secondary"
            label={t('course.form.removeProfile')}
            onPress={() => onProfile(null)}
          />
        </Card>
      )}
      {file && !gpx.progressCard && <Outcome {...file} />}
      {gpx.progressCard ?? (
        <Button
          variant="tonal"
          icon="file-upload-outline"
          label={t('course.form.gpx')}
          onPress={() => gpx.readFiles(pickFiles())}
        />
      )}
    </>
  );
}

function Outcome({ name, outcome }: FileOutcome) {
  const { t } = useTranslation();
  const format = useFormat();
  if ('cause' in outcome)
    return <Banner tone="error" title={t('imports.failed')} text={getRejectionText(outcome, format)} />;
  const warnings = outcome.warnings.map((warning) => t(`imports.map.warning.${warning}`));
  return (
    <Banner
      tone={warnings.length > 0 ? 'warning' : 'success'}
      text={[t('course.form.gpxFilled', { name }), ...warnings].join(' ')}
    />
  );
}
