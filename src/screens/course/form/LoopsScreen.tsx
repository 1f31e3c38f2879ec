// Builds a trail relay's course from its loops.
import { useNavigation } from '@react-navigation/native';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMeasure, FormNumber, FormText, useSchemaForm } from '@/components/forms';
import { Banner, Button, Card, FormScreen, IconButton, Row, Text } from '@/components/ui';
import { buildLoopPatches, listLoops } from '@/domain/course/loops';
import { countLockedLegs } from '@/domain/course/order';
import { isDraft } from '@/domain/course/totals';
import { useFormat } from '@/hooks/useFormat';
import { useSave, useTeam } from '@/hooks/useTeam';
import { createLoopsSchema } from './schemas';

const DEFAULT_LOOPS = ['green', 'yellow', 'red'] as const;
const DEFAULT_LEG_COUNT = 24;
const MAX_LOOPS = 8;

export function LoopsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const save = useSave();
  const currentLoops = listLoops(team);
  const form = useSchemaForm(createLoopsSchema(format, Math.max(1, countLockedLegs(team))), {
    loops:
      currentLoops.length > 0
        ? currentLoops
        : DEFAULT_LOOPS.map((key) => ({ name: t(`course.loops.defaults.${key}`), gainM: null })),
    legCount: team.legs.length || DEFAULT_LEG_COUNT,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'loops' });
  const removedCount = team.legs.length - (useWatch({ control, name: 'legCount' }) || Infinity);

  const submit = form.handleSubmit(async ({ loops, legCount }) => {
    const patches = buildLoopPatches(team, loops, legCount);
    if (await save(patches, t('course.loops.saved', { count: legCount }))) navigation.goBack();
  });
  return (
    <FormScreen title={t('course.loops.title')} isDirty={form.formState.isDirty} onSave={submit}>
      <Text tone="secondary">{t('course.loops.intro')}</Text>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id} gap="md" accessibilityLabel={t('course.loops.loop', { number })}>
            <Row align="flex-end">
              <FormText
                grow
                control={control}
                name={`loops.${index}.name`}
                label={t('course.loops.name', { number })}
                autoCapitalize="words"
              />
              {fields.length > 1 && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('course.loops.remove', { number })}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <Row gap="md" align="flex-start">
              <FormMeasure
                grow
                control={control}
                name={`loops.${index}.distanceKm`}
                measure="distance"
                label={t('course.form.distance')}
              />
              <FormMeasure
                grow
                control={control}
                name={`loops.${index}.gainM`}
                measure="height"
                label={t('course.form.gain')}
                placeholder="0"
              />
            </Row>
          </Card>
        );
      })}
      {fields.length < MAX_LOOPS && (
        <Button
          variant="tonal"
          icon="plus"
          label={t('course.loops.add')}
          onPress={() => append({ name: '', distanceKm: NaN, gainM: null })}
        />
      )}
      <FormNumber control={control} name="legCount" places={0} label={t('course.loops.legCount')} />
      {team.legs.some((leg) => !isDraft(leg) || (removedCount > 0 && leg.runnerId)) && (
        <Banner
          tone="warning"
          text={
            removedCount > 0 ? t('course.loops.removes', { count: removedCount }) : t('course.loops.replaces')
          }
        />
      )}
    </FormScreen>
  );
}
