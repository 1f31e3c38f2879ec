import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { setI18n } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { i18n } from '@/i18n';
import { FormClock } from './FormClock';

jest.mock('@/hooks/useFormat', () => ({
  useFormat: () => jest.requireActual('@/i18n/format').createFormat('imperial', 'UTC', '12h'),
}));

setI18n(i18n);

const parseFriday = (time) => Date.parse(`2027-08-27T${time}Z`);

function renderField(at) {
  const form = renderHook(() => useForm({ defaultValues: { at } })).result.current;
  render(
    <FormClock control={form.control} name="at" label="Time" reference={parseFriday('13:15')} autoFocus />,
  );
  return { input: screen.getByLabelText('Time'), getValue: () => form.getValues('at') };
}

test('near 1:15pm, "1:05" is in the afternoon', () => {
  const { input, getValue } = renderField();
  fireEvent.changeText(input, '1:05');
  expect(getValue()).toBe(parseFriday('13:05'));
});

test('selecting pm overrides the nearest half of the day', () => {
  const { input, getValue } = renderField();
  fireEvent.changeText(input, '9:30');
  fireEvent.press(screen.getByText('pm'));
  expect(getValue()).toBe(parseFriday('21:30'));
});

test('a period selected first applies to the digits typed next', () => {
  const { input, getValue } = renderField();
  fireEvent.press(screen.getByText('am'));
  fireEvent.changeText(input, '2:00');
  expect(getValue()).toBe(parseFriday('02:00'));
});

test('a full field selects its text on focus, so that typing replaces it', () => {
  const { input } = renderField(parseFriday('13:05:30'));
  fireEvent(input, 'focus');
  expect(input.props).toMatchObject({ value: '1:05:30', selectTextOnFocus: true });
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, 7]] : []);
});
