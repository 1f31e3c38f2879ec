import { useTranslation } from 'react-i18next';
import { getLegOption } from '@/components/roster/options';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { PickField } from './PickField';
import { useIncidentTeam } from './useIncidentTeam';

interface Props {
  label?: string;
  legs: readonly Leg[];
  value: string | undefined;
  onChange(legId: string): void;
}

export function LegField({ label, legs, ...field }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const options = legs.map((leg) => getLegOption(team, leg, format));
  return <PickField label={label ?? t('incidents.leg')} options={options} {...field} />;
}
