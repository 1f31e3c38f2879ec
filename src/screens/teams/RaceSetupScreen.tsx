import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getRaceStatus } from '@/domain/race';
import { lastFilledLeg, buildRaceSetupPatches } from '@/domain/raceSetup';
import { useNow } from '@/hooks/useNow';
import { useSave, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { RaceSetupForm } from './RaceSetupForm';

export function RaceSetupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const save = useSave();
  const now = useNow(MINUTE_MS);
  const { name, timeZone, startAt, teamStartAt, bufferPct } = team.race;
  const race = { name, timeZone, startAt, teamStartAt, bufferPct };
  return (
    <RaceSetupForm
      initial={{ ...race, displayName: '', teamName: team.name, legCount: team.legs.length }}
      asksName={false}
      hasStarted={getRaceStatus(team, now) !== 'planning'}
      lastFilledLeg={lastFilledLeg(team)}
      onSave={async (_values, changed) => {
        if (await save(buildRaceSetupPatches(team, changed), t('teams.setup.saved'))) navigation.goBack();
        return null;
      }}
    />
  );
}
