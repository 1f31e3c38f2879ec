// Form fields that are typed into, each with the keypad that it needs.
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { formatDuration, parseDuration } from '@/lib/duration';
import { parseLargeNumber, parseNumber, roundTo } from '@/lib/number';
import { fromMetric, type Measure, toMetric } from '@/lib/units';
import { maskDuration } from './masks';
import { type Binding, type Notation, useBoundField, useTypedNumber } from './useBoundField';

export type TypedFieldProps<Values extends FieldValues, Output> = Binding<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

type Keypad = Pick<TextFieldProps, 'inputMode' | 'keyboardType'>;

const digitPad: Keypad = { inputMode: 'numeric' };
const decimalPad: Keypad = { inputMode: 'decimal' };
/** No number pad on an iPhone has a minus, in the app or in Safari. */
const signedPad = Platform.select<Keypad>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: {},
});

export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: TypedFieldProps<Values, Output>) {
  const { onChange, initial, ...field } = useBoundField({ control, name });
  return <TextField {...field} onChangeText={onChange} {...input} />;
}

export function TypedField<Values extends FieldValues, Output>({
  control,
  name,
  notation,
  ...input
}: TypedFieldProps<Values, Output> & { notation: Notation }) {
  const field = useTypedNumber({ control, name }, notation);
  // An iPhone's number pad has no key that closes it, unless one is asked for.
  return (
    <TextField
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      selectTextOnFocus
      {...field}
      {...input}
    />
  );
}

const decimals = (places: number, read = parseNumber) => ({
  write: (value: number) => `${roundTo(value, places)}`,
  read,
});

const stopwatch = { write: formatDuration, read: parseDuration, mask: maskDuration };

export function FormNumber<Values extends FieldValues, Output>({
  unit,
  signed,
  places = 6,
  ...input
}: TypedFieldProps<Values, Output> & { unit?: string; signed?: boolean; places?: number }) {
  const { t } = useTranslation();
  const keypad = signed ? signedPad : places > 0 ? decimalPad : digitPad;
  return (
    <TypedField
      notation={{ ...decimals(places), help: t('forms.number') }}
      suffix={unit}
      {...keypad}
      {...input}
    />
  );
}

const measures = {
  distance: { ...decimals(2), keypad: decimalPad },
  height: { ...decimals(0, parseLargeNumber), keypad: digitPad },
  temperature: { ...decimals(1), keypad: signedPad },
  pace: { ...stopwatch, keypad: digitPad },
};

/** Typed in the user's units, held in metric. */
export function FormMeasure<Values extends FieldValues, Output>({
  measure,
  ...input
}: TypedFieldProps<Values, Output> & { measure: Measure }) {
  const { t } = useTranslation();
  const { units, unit } = useFormat();
  const { keypad, write, read, ...rest } = measures[measure];
  const notation: Notation = {
    ...rest,
    help: t(measure === 'pace' ? 'forms.pace' : 'forms.number'),
    write: (value) => write(fromMetric(measure, value, units)),
    read(text) {
      const value = read(text);
      return value === null ? null : toMetric(measure, value, units);
    },
  };
  return <TypedField key={units} notation={notation} suffix={unit[measure]} {...keypad} {...input} />;
}

/** Holds seconds. */
export function FormDuration<Values extends FieldValues, Output>(input: TypedFieldProps<Values, Output>) {
  const { t } = useTranslation();
  const notation = { ...stopwatch, help: t('forms.duration') };
  return <TypedField notation={notation} placeholder={t('forms.durationShape')} {...digitPad} {...input} />;
}
