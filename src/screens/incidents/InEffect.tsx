// Every adjustment that stands, for anyone to see and for those who may to remove.
import { useTranslation } from 'react-i18next';
import { getLegOption } from '@/components/roster/options';
import { Button, ListGroup, ListRow, Section } from '@/components/ui';
import type { Patch, Team } from '@/domain/entities';
import { buildClearPatches, listAdjustments } from '@/domain/incidents/adjustments';
import { buildStartDelayPatch } from '@/domain/incidents/times';
import { getStartingRunner, getRealHandoff } from '@/domain/race';
import { canWrite } from '@/domain/roles';
import { buildBackInPatches } from '@/domain/roster/members';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import type { Format } from '@/i18n/format';
import { describeOutStatus } from '@/i18n/roster';
import { catalogue, type Incident } from './catalogue';

interface Entry {
  incident: Incident;
  title: string;
  detail: string;
  removal: { label?: string; accessibilityLabel: string; patches: Patch[]; doneText: string };
}

const INCIDENTS_BY_ADJUSTMENT = {
  skipped: 'SkipLeg',
  leftAt: 'Hold',
  holdEndsAt: 'Hold',
  paceSecPerKm: 'LegPace',
  outOfForm: 'OutOfForm',
  firstRunnerKm: 'RunnerOut',
} as const;

/** A recorded start replaces the delay, which then has no effect. */
function listStartEntries(team: Team, format: Format): Entry[] {
  const { delayedStartAt } = team.race;
  if (delayedStartAt === null || getRealHandoff(team, 0)) return [];
  const removal = {
    accessibilityLabel: i18n.t('incidents.inEffect.removeDelay'),
    patches: [buildStartDelayPatch(null)],
    doneText: i18n.t('incidents.inEffect.removed.delay'),
  };
  const detail = i18n.t('incidents.inEffect.delay', {
    time: format.clock(delayedStartAt, { weekday: true }),
  });
  return [{ incident: 'LateStart', title: i18n.t('incidents.LateStart.field'), detail, removal }];
}

const listDropoutEntries = (team: Team, format: Format): Entry[] =>
  team.members
    .filter(({ outFromLeg }) => outFromLeg)
    .map((member) => {
      const name = format.name(member);
      const removal = {
        label: i18n.t('incidents.inEffect.backIn'),
        accessibilityLabel: i18n.t('incidents.RunnerOut.back', { name }),
        patches: buildBackInPatches(member),
        doneText: i18n.t('incidents.inEffect.removed.out', { name }),
      };
      return { incident: 'RunnerOut', title: name, detail: describeOutStatus(member), removal };
    });

const listLegEntries = (team: Team, format: Format): Entry[] =>
  listAdjustments(team).map(({ leg, kind }) => {
    const { number } = leg;
    const at = kind === 'holdEndsAt' || kind === 'leftAt' ? leg[kind] : leg.resumesAt;
    const detail = i18n.t(`incidents.inEffect.${kind === 'skipped' && at !== null ? 'skippedUntil' : kind}`, {
      time: format.clock(at, { weekday: true }),
      pace: format.pace(leg.paceSecPerKm),
      name: format.name(getStartingRunner(team, leg)),
      distance: format.distance(leg.firstRunnerKm),
    });
    const removal = {
      accessibilityLabel: i18n.t('incidents.inEffect.removeLabel', { number, what: detail }),
      patches: buildClearPatches(leg, kind),
      doneText: i18n.t(`incidents.inEffect.removed.${kind}`, { number }),
    };
    return {
      incident: INCIDENTS_BY_ADJUSTMENT[kind],
      title: getLegOption(team, leg, format).label,
      detail,
      removal,
    };
  });

export function InEffect() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const entries = [listStartEntries, listDropoutEntries, listLegEntries].flatMap((list) =>
    list(team, format),
  );
  if (entries.length === 0) return null;
  return (
    <Section title={t('incidents.inEffect.title')}>
      <ListGroup>
        {entries.map(({ incident, title, detail, removal }) => (
          <ListRow
            key={removal.accessibilityLabel}
            icon={catalogue[incident].icon}
            title={title}
            detail={detail}
            right={
              removal.patches.every((patch) => canWrite(team, me, patch)) && (
                <Button
                  variant="text"
                  size="small"
                  label={removal.label ?? t('incidents.inEffect.remove')}
                  accessibilityLabel={removal.accessibilityLabel}
                  onPress={() => save(removal.patches, removal.doneText)}
                />
              )
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
