import { PickerSheet } from '@/components/ui';
import { recordableExchanges } from '@/domain/handoffs';
import { useTeam } from '@/hooks/useTeam';
import { exchangeText } from '@/i18n/exchange';

interface Props {
  title: string;
  /** The list starts here. Earlier exchanges follow the last one. */
  from: number;
  onPick(exchangeNumber: number): unknown;
  onClose(): void;
}

export function ExchangePicker({ from, ...sheet }: Props) {
  const team = useTeam();
  const numbers = recordableExchanges(team);
  const options = [
    ...numbers.filter((number) => number >= from),
    ...numbers.filter((number) => number < from),
  ].map((value) => {
    const { title, place, runners } = exchangeText(team, value);
    return { value, label: title, detail: [place, runners].filter(Boolean).join(' · ') };
  });
  return <PickerSheet options={options} {...sheet} />;
}
