// Every pace, hold, skip and leg out of form that has been set, for anyone to see and those who may to remove.
import { useTranslation } from 'react-i18next';
import { legOption } from '@/components/roster/options';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import { adjustmentsInEffect, clearPatches, mayAdjust } from '@/domain/mishaps/adjustments';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { catalogue } from './catalogue';

const setBy = {
  skipped: 'SkipLeg',
  leftAt: 'Hold',
  paceSecPerKm: 'LegPace',
  outOfForm: 'OutOfForm',
} as const;

export function InEffect() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const adjustments = adjustmentsInEffect(team);
  if (adjustments.length === 0) return null;
  return (
    <Section title={t('mishaps.inEffect.title')}>
      <ListGroup>
        {adjustments.map(({ leg, kind }) => {
          const { number } = leg;
          const what = t(`mishaps.inEffect.${leg.skipped && leg.leftAt ? 'skippedUntil' : kind}`, {
            time: format.clock(leg.leftAt, { weekday: true }),
            pace: format.pace(leg.paceSecPerKm),
          });
          const remove = mayAdjust(me, leg, kind) && (
            <Button
              variant="text"
              size="small"
              label={t('mishaps.inEffect.remove')}
              accessibilityLabel={t('mishaps.inEffect.removeLabel', { number, what })}
              onPress={() => save(clearPatches(leg, kind), t(`mishaps.inEffect.removed.${kind}`, { number }))}
            />
          );
          return (
            <ListRow
              key={`${leg.id} ${kind}`}
              icon={catalogue[setBy[kind]].icon}
              title={legOption(team, leg, format).label}
              detail={what}
              right={remove}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
