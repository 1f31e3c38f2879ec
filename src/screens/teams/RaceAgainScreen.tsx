// Starts a new team from the open one's course and roster.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { buildRaceAgainPatches } from '@/domain/raceAgain';
import { getRaceSetup, type RaceSetup } from '@/domain/raceSetup';
import { useAccount, useAccountActions } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import { useMe, useTeam } from '@/hooks/useTeam';
import { DAY_MS, fromWallTime, toWallTime } from '@/lib/time';
import { RaceSetupForm } from './RaceSetupForm';
import type { SetupValues } from './schemas';

/** A whole number of weeks, so that a Friday race stays on a Friday. */
const RACE_YEAR_MS = 364 * DAY_MS;

/** The same setup on the next anniversary of the race that is after `now`. */
function getNextSetup(team: Team, now: number): RaceSetup {
  const setup = getRaceSetup(team);
  const { startAt, teamStartAt, timeZone } = setup;
  const yearCount = Math.max(1, Math.ceil((now - startAt) / RACE_YEAR_MS));
  function shiftToNextRace(at: number): number {
    const { day, secondOfDay } = toWallTime(at, timeZone);
    const nextDay = toWallTime(Date.parse(day) + yearCount * RACE_YEAR_MS, 'UTC').day;
    return fromWallTime({ day: nextDay, secondOfDay }, timeZone);
  }
  return {
    ...setup,
    startAt: shiftToNextRace(startAt),
    teamStartAt: teamStartAt === null ? null : shiftToNextRace(teamStartAt),
  };
}

export function RaceAgainScreen() {
  const { t } = useTranslation();
  const stores = useStores();
  const source = useTeam();
  const me = useMe();
  const account = useAccount();
  const { createTeam } = useAccountActions();
  const confirm = useConfirm();
  const [setup] = useState(() => getNextSetup(source, stores.clock.now()));

  /** Runs after the new team has opened, and so after this screen has unmounted. */
  async function copyPlan() {
    const { team: target, me: captain, save } = stores.team.getState();
    const patches = buildRaceAgainPatches(source, target, { sourceId: me.id, targetId: captain.id });
    if (await save(patches)) stores.notices.getState().show({ text: t('teams.again.done') });
  }

  async function create({ displayName, teamName, legCount, ...race }: SetupValues) {
    const question = {
      title: t('teams.again.switchTitle'),
      text: t('settings.team.switchBody', { team: source.name }),
      confirmLabel: t('teams.again.switchConfirm'),
    };
    if (stores.alarms.getState().scheduled?.length && !(await confirm(question))) return null;
    const errorCode = await createTeam({ displayName, teamName, legCount, race });
    if (!errorCode) await copyPlan();
    return errorCode;
  }

  return (
    <RaceSetupForm
      title={t('teams.again.title')}
      intro={t('teams.again.intro', { team: source.name })}
      initial={{ ...setup, displayName: account.displayName || me.name, legCount: 0 }}
      asksName={false}
      lastFilledLeg={null}
      saveLabel={t('teams.setup.save')}
      onSave={create}
    />
  );
}
