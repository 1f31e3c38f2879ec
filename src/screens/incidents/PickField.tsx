import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type PickerOption, PickerSheet, SelectField } from '@/components/ui';

interface Props<Value> {
  label: string;
  options: readonly PickerOption<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

export function PickField<Value>({ label, options, value, onChange }: Props<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        label={label}
        value={chosen?.label ?? ''}
        hint={chosen?.detail}
        placeholder={t('incidents.choose')}
        onPress={() => setIsOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onPick={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
