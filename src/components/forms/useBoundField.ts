import { useState } from 'react';
import { type Control, type FieldPath, type FieldValues, get, useController } from 'react-hook-form';
import type { Mask } from './masks';

export interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function useBoundField<Values extends FieldValues, Output>({
  control,
  name,
}: Binding<Values, Output>) {
  const { field, fieldState, formState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const initial: typeof value | undefined = get(formState.defaultValues, name);
  return { ref, value, initial, onChange, onBlur, error: fieldState.error?.message };
}

/** How a stored number is shown, and read back from what is typed. */
export interface Notation {
  write(value: number): string;
  read(text: string): number | null;
  /** The error for text that cannot be read. */
  help: string;
  mask?: Mask;
}

/** Text field props that keep the text as it was typed, while the form holds the number that it stands for. */
export function useTypedNumber<Values extends FieldValues, Output>(
  binding: Binding<Values, Output>,
  { write, read, help, mask }: Notation,
) {
  const { value, initial, onChange, error, ...field } = useBoundField(binding);
  const [typed, setTyped] = useState<{ text: string; value: number | null }>();
  const show = (number?: number | null) =>
    typeof number === 'number' && !isNaN(number) ? write(number) : '';
  const shown = typed && Object.is(typed.value, value) ? typed.text : show(value);

  function valueOf(text: string): number | null {
    if (!text.trim()) return null;
    // What is shown is rounded, so reading it back would shift a value that nobody meant to change.
    return initial !== undefined && text === show(initial) ? initial : (read(text) ?? NaN);
  }

  function onChangeText(raw: string) {
    const text = mask?.(raw, shown) ?? raw;
    const next = { text, value: valueOf(text) };
    setTyped(next);
    onChange(next.value);
  }

  return { ...field, value: shown, onChangeText, error: error && Number.isNaN(value) ? help : error };
}
