import { getExchangeOption } from '@/components/roster/options';
import { listRecordableExchanges } from '@/domain/handoffs';
import { useTeam } from '@/hooks/useTeam';
import { PickField } from '../../incidents/PickField';

interface Props {
  label: string;
  /** The list begins a little before this exchange. Earlier ones follow the finish. */
  near: number;
  value: number | undefined;
  onChange(exchangeNumber: number): void;
}

export function ExchangeField({ near, ...field }: Props) {
  const team = useTeam();
  const isEarlier = (number: number) => Number(number < near - 2);
  const numbers = listRecordableExchanges(team).sort((a, b) => isEarlier(a) - isEarlier(b) || a - b);
  return <PickField options={numbers.map((number) => getExchangeOption(team, number))} {...field} />;
}
