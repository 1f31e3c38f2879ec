// Form fields whose value is picked.
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { type Choice, ChoiceTiles, Field, Row, Segmented } from '@/components/ui';
import { fromWallTime, phoneZone, toWallTime } from '@/lib/time';
import { MomentPicker } from './MomentPicker';
import { type Binding, useBoundField } from './useBoundField';

type Props<Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<ComponentProps<typeof Field>, 'error' | 'children'>;

const NOON = 12 * 3600;

/** Tiles where the options have icons, and segments where they do not. */
export function FormChoice<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...field
}: Props<Values, Output> & { options: readonly Choice<unknown>[] }) {
  const { value, onChange, error } = useBoundField({ control, name });
  const Choices = options.some(({ icon }) => icon) ? ChoiceTiles : Segmented;
  return (
    <Field {...field} error={error}>
      <Choices label={field.label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

/** Holds an instant, picked as a date and a time in `timeZone`. */
export function FormDateTime<Values extends FieldValues, Output>({
  control,
  name,
  timeZone,
  ...field
}: Props<Values, Output> & { timeZone: string }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useBoundField({ control, name });
  const { label } = field;
  const picker = { at: value, timeZone, onChange };
  return (
    <Field {...field} error={error}>
      <Row wrap align="stretch">
        <MomentPicker mode="date" label={t('forms.dateOf', { label })} {...picker} />
        <MomentPicker mode="time" label={t('forms.timeOf', { label })} {...picker} />
      </Row>
    </Field>
  );
}

/** Holds a day as yyyy-mm-dd, as does `max`. */
export function FormDay<Values extends FieldValues, Output>({
  control,
  name,
  max,
  ...field
}: Props<Values, Output> & { max?: string }) {
  const { value, onChange, error } = useBoundField({ control, name });
  const timeZone = phoneZone();
  const noonOf = (day: string) => fromWallTime({ day, secondOfDay: NOON }, timeZone);
  return (
    <Field {...field} error={error}>
      <Row>
        <MomentPicker
          mode="date"
          label={field.label}
          at={noonOf(value)}
          latest={max ? noonOf(max) : undefined}
          timeZone={timeZone}
          onChange={(at) => onChange(toWallTime(at, timeZone).day)}
        />
      </Row>
    </Field>
  );
}
