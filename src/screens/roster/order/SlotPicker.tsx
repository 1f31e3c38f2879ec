import { useTranslation } from 'react-i18next';
import { type PickerOption, PickerSheet, TextDisc } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { describeLegNumbers, describeTerrain } from '@/i18n/roster';
import type { SlotDetails } from '@/projection/runningOrder/slots';
import { getVanTone } from '@/theme';

interface Props {
  member: Member;
  slots: readonly SlotDetails[];
  /** Null takes `member` out of the running order. */
  onPick(index: number | null): void;
  onClose(): void;
}

export function SlotPicker({ member, slots, ...picker }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isInOrder = slots.some(({ runnerId }) => runnerId === member.id);
  // An insertion changes everyone's legs, so they are shown only for a swap.
  const slotOptions = slots.flatMap(({ runner, legs, van }, index): PickerOption<number> | [] =>
    runner.id === member.id
      ? []
      : {
          value: index,
          label: t(isInOrder ? 'roster.order.swapWith' : 'roster.order.before', {
            name: format.name(runner),
          }),
          detail: isInOrder
            ? `${describeLegNumbers(legs, format)}\n${describeTerrain(legs, format)}`.trim()
            : undefined,
          left: <TextDisc text={`${index + 1}`} tone={getVanTone(van)} size={40} />,
        },
  );
  const options: PickerOption<number | null>[] = isInOrder
    ? [...slotOptions, { value: null, icon: 'account-minus-outline', label: t('roster.order.remove') }]
    : [{ value: slots.length, icon: 'plus', label: t('roster.order.last') }, ...slotOptions];
  return (
    <PickerSheet
      title={t('roster.order.pick', { name: format.name(member) })}
      options={options}
      {...picker}
    />
  );
}
