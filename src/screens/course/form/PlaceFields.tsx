// An exchange's name and coordinates. The pair is one field, so that it can be pasted from a map.
import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { FormText } from '@/components/forms';
import { Button, Stack } from '@/components/ui';
import { writePoint } from '@/domain/course/coordinates';
import { useBusy } from '@/hooks/useBusy';
import { currentPoint, type LocationErrorCode } from '@/services/device/location';
import { space } from '@/theme';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  place: 'start' | 'end' | 'finish';
  name: FieldPath<Values>;
  point: FieldPath<Values>;
}

export function PlaceFields<Values extends FieldValues, Output>({
  control,
  place,
  name,
  point,
}: Props<Values, Output>) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: point });
  const [fault, setFault] = useState<LocationErrorCode>();
  const [isLocating, locate] = useBusy(async () => {
    const found = await currentPoint();
    setFault(typeof found === 'string' ? found : undefined);
    if (typeof found !== 'string') field.onChange(writePoint(found));
  });
  return (
    <>
      <FormText
        control={control}
        name={name}
        label={t(`course.form.${place}.name`)}
        placeholder={t('course.form.namePlaceholder')}
        autoCapitalize="words"
      />
      <Stack gap="none">
        <FormText
          control={control}
          name={point}
          label={t(`course.form.${place}.point`)}
          placeholder={t('course.form.pointPlaceholder')}
          hint={fault && t(`course.form.location.${fault}`)}
          keyboardType={Platform.OS === 'ios' ? 'numbers-and-punctuation' : undefined}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Button
          variant="text"
          size="small"
          icon="crosshairs-gps"
          label={t('course.form.locate')}
          accessibilityLabel={t(`course.form.${place}.locate`)}
          loading={isLocating}
          onPress={locate}
          style={styles.locate}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  locate: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
});
