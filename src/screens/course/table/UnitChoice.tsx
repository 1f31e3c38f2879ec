import { useTranslation } from 'react-i18next';
import { Segmented } from '@/components/ui';
import type { Unit } from '@/domain/course/table/types';

interface Props<Chosen> {
  label: string;
  units: readonly Chosen[];
  value: Chosen | null | undefined;
  onChange(unit: Chosen): void;
}

export function UnitChoice<Chosen extends Unit>({ units, ...choice }: Props<Chosen>) {
  const { t } = useTranslation();
  const nameOf = (unit: Unit) => t(`imports.unit.${unit}`);
  return <Segmented options={units.map((value) => ({ value, label: nameOf(value) }))} {...choice} />;
}
