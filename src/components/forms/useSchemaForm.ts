// A form holds stored values: metric numbers, seconds and instants. Blank is null, and unreadable text is NaN.
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, type FieldValues, useForm, type UseFormProps } from 'react-hook-form';
import type { z } from 'zod';
import { i18n } from '@/i18n';

/** Words the rules to which a schema gave no message. */
const error: z.core.$ZodErrorMap = ({ input }) =>
  i18n.t(input === null || input === undefined || input === '' ? 'forms.required' : 'forms.invalid');

export const useSchemaForm = <Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
  mode?: UseFormProps['mode'],
) => useForm<Input, unknown, Output>({ resolver: zodResolver(schema, { error }), defaultValues, mode });

/** Saving only these leaves alone whatever a teammate changed while the form was open. */
export function getChangedValues<Values extends FieldValues>(
  { formState }: { formState: { defaultValues?: Readonly<FieldValues> } },
  values: Values,
): Partial<Values> {
  const changed: Partial<Values> = {};
  for (const name in values) {
    if (!Object.is(values[name], formState.defaultValues?.[name])) changed[name] = values[name];
  }
  return changed;
}
