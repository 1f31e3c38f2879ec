import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blankRace } from '@/domain/blanks';
import { useAccount, useAccountActions } from '@/hooks/useAccount';
import { useStores } from '@/hooks/useStores';
import { DAY_MS, fromWallTime, phoneZone, toWallTime } from '@/lib/time';
import { RaceSetupForm } from './RaceSetupForm';
import type { SetupValues } from './schemas';

const DEFAULT_LEG_COUNT = 36;
const DEFAULT_START_SECOND = 6 * 3600;

function getDefaultSetup(displayName: string, now: number): SetupValues {
  const timeZone = phoneZone();
  const { day } = toWallTime(now + 7 * DAY_MS, timeZone);
  return {
    displayName,
    teamName: '',
    name: '',
    timeZone,
    startAt: fromWallTime({ day, secondOfDay: DEFAULT_START_SECOND }, timeZone),
    teamStartAt: null,
    legCount: DEFAULT_LEG_COUNT,
    bufferPct: blankRace.bufferPct,
    terrain: blankRace.terrain,
    vanCount: blankRace.vanCount,
  };
}

export function CreateTeamScreen() {
  const { t } = useTranslation();
  const { clock } = useStores();
  const account = useAccount();
  const { createTeam } = useAccountActions();
  const [initial] = useState(() => getDefaultSetup(account.displayName, clock.now()));
  return (
    <RaceSetupForm
      isNewTeam
      initial={initial}
      asksName={!initial.displayName}
      lastFilledLeg={0}
      saveLabel={t('teams.setup.save')}
      onSave={({ displayName, teamName, legCount, ...race }) =>
        createTeam({ displayName, teamName, legCount, race })
      }
    />
  );
}
