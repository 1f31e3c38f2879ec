import { Fact } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { describeHeightChange, type Hills, listHeightChanges } from '@/i18n/hills';

const ICONS = { gain: 'trending-up', loss: 'trending-down' } as const;

/** Gain and loss, for a `Facts` row. */
export function HillFacts(hills: Hills) {
  const format = useFormat();
  return listHeightChanges(hills).map((change) => (
    <Fact key={change.direction} icon={ICONS[change.direction]} text={describeHeightChange(change, format)} />
  ));
}
