import { useTranslation } from 'react-i18next';
import { getVanCountChoices } from '@/components/roster/choices';
import { Button, Field, Segmented } from '@/components/ui';
import type { Rotation } from '@/domain/roster/rotation';
import { arrangeVans } from '@/domain/roster/slotEdits';

const LEGS_PER_TURN = [1, 2, 3];

export function RotationOptions({
  rotation,
  onChange,
}: {
  rotation: Rotation;
  onChange(changes: Partial<Rotation>): void;
}) {
  const { t } = useTranslation();
  const { slots, legsPerTurn, vanCount } = rotation;
  const arrangedSlots = arrangeVans(slots, vanCount);
  const isArranged = slots.every(({ van }, index) => van === arrangedSlots[index]?.van);
  return (
    <>
      <Field label={t('roster.order.turn')}>
        <Segmented
          label={t('roster.order.turn')}
          options={LEGS_PER_TURN.map((count) => ({
            value: count,
            label: t('roster.order.legsPerTurn', { count }),
          }))}
          value={legsPerTurn}
          onChange={(count) => onChange({ legsPerTurn: count })}
        />
      </Field>
      <Field label={t('roster.vanCount.label')}>
        <Segmented
          label={t('roster.vanCount.label')}
          options={getVanCountChoices()}
          value={vanCount}
          onChange={(count) =>
            count !== vanCount && onChange({ vanCount: count, slots: arrangeVans(slots, count) })
          }
        />
        {!isArranged && (
          <Button
            variant="text"
            size="small"
            icon="van-passenger"
            label={t('roster.order.arrangeVans')}
            onPress={() => onChange({ slots: arrangedSlots })}
          />
        )}
      </Field>
    </>
  );
}
