// Every adjustment that stands, for anyone to see and for those who may to remove.
import { useTranslation } from 'react-i18next';
import { legOption } from '@/components/roster/options';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import { adjustmentsInEffect, clearPatches, canAdjustLeg } from '@/domain/incidents/adjustments';
import { can } from '@/domain/roles';
import { backInPatches } from '@/domain/roster/members';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { outText } from '@/i18n/roster';
import { catalogue } from './catalogue';

const setBy = {
  skipped: 'SkipLeg',
  leftAt: 'Hold',
  holdEndsAt: 'Hold',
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
  const dropouts = team.members.filter(({ outFromLeg }) => outFromLeg);
  if (adjustments.length + dropouts.length === 0) return null;
  return (
    <Section title={t('incidents.inEffect.title')}>
      <ListGroup>
        {dropouts.map((member) => {
          const name = format.name(member);
          const backIn = can(me.role, 'editRoster') && (
            <Button
              variant="text"
              size="small"
              label={t('incidents.inEffect.backIn')}
              accessibilityLabel={t('incidents.RunnerOut.back', { name })}
              onPress={() => save(backInPatches(member), t('incidents.inEffect.removed.out', { name }))}
            />
          );
          return (
            <ListRow
              key={member.id}
              icon={catalogue.RunnerOut.icon}
              title={name}
              detail={outText(member)}
              right={backIn}
            />
          );
        })}
        {adjustments.map(({ leg, kind }) => {
          const { number } = leg;
          const startAt = kind === 'holdEndsAt' ? leg.holdEndsAt : (leg.leftAt ?? leg.holdEndsAt);
          const description = t(`incidents.inEffect.${leg.skipped && startAt ? 'skippedUntil' : kind}`, {
            time: format.clock(startAt, { weekday: true }),
            pace: format.pace(leg.paceSecPerKm),
          });
          const remove = canAdjustLeg(team, me, leg, kind) && (
            <Button
              variant="text"
              size="small"
              label={t('incidents.inEffect.remove')}
              accessibilityLabel={t('incidents.inEffect.removeLabel', { number, what: description })}
              onPress={() =>
                save(clearPatches(leg, kind), t(`incidents.inEffect.removed.${kind}`, { number }))
              }
            />
          );
          return (
            <ListRow
              key={`${leg.id} ${kind}`}
              icon={catalogue[setBy[kind]].icon}
              title={legOption(team, leg, format).label}
              detail={description}
              right={remove}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
