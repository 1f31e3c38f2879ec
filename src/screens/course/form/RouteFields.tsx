// A leg's length and hills: typed, or filled in from a GPX file.
import { useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ElevationProfile } from '@/components/course/ElevationProfile';
import { FormMeasure } from '@/components/forms';
import { Banner, Button, Card, Row } from '@/components/ui';
import { writePoint } from '@/domain/course/coordinates';
import { asLeg, type Match } from '@/domain/course/gpx/batch';
import { readGpx } from '@/domain/course/gpx/readGpx';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { refusalText, routeCautions } from '@/i18n/importProblems';
import { useGpxReading } from '../gpx/useGpxReading';
import type { LegFields } from './schemas';

interface Props {
  form: UseFormReturn<LegFields, unknown, LegFields>;
  profile: Leg['profile'];
  onProfile(profile: Leg['profile']): void;
}

export function RouteFields({ form: { control, setValue }, profile, onProfile }: Props) {
  const { t } = useTranslation();
  const distanceKm = useWatch({ control, name: 'distanceKm' });
  const [file, setFile] = useState<Pick<Match, 'name' | 'outcome'>>();

  const gpx = useGpxReading({ multiple: false }, async ([picked], pacing) => {
    const read = await readGpx(picked, pacing);
    if (pacing.signal?.aborted) return;
    const outcome = 'cause' in read ? read : asLeg(read.whole);
    setFile({ name: picked.name, outcome });
    if ('cause' in outcome) return;
    const fill = (field: keyof LegFields, value: string | number) =>
      setValue(field, value, { shouldDirty: true, shouldValidate: true });
    fill('distanceKm', outcome.distanceKm);
    fill('startPoint', writePoint(outcome.start));
    fill('endPoint', writePoint(outcome.end));
    if (!outcome.hills) return;
    fill('gainM', outcome.hills.gainM);
    fill('lossM', outcome.hills.lossM);
    onProfile(outcome.hills.profile);
  });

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
      {file && !gpx.progress && <Outcome {...file} />}
      {gpx.progress ?? (
        <Button
          variant="tonal"
          icon="file-upload-outline"
          label={t('course.form.gpx')}
          onPress={gpx.choose}
        />
      )}
    </>
  );
}

function Outcome({ name, outcome }: Pick<Match, 'name' | 'outcome'>) {
  const { t } = useTranslation();
  const format = useFormat();
  if ('cause' in outcome)
    return <Banner tone="error" title={t('imports.failed')} text={refusalText(outcome, format)} />;
  const cautions = routeCautions(outcome);
  return (
    <Banner
      tone={cautions.length > 0 ? 'warning' : 'success'}
      text={[t('course.form.gpxFilled', { name }), ...cautions].join(' ')}
    />
  );
}
