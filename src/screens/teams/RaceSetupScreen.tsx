import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { lastFilledLeg, buildRaceSetupPatches } from '@/domain/raceSetup';
import { useSave, useTeam } from '@/hooks/useTeam';
import { RaceSetupForm } from './RaceSetupForm';

export function RaceSetupScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const save = useSave();
  const { name, timeZone, startAt, teamStartAt, bufferPct } = team.race;
  const race = { name, timeZone, startAt, teamStartAt, bufferPct };
  return (
    <RaceSetupForm
      initial={{ ...race, displayName: '', teamName: team.name, legCount: team.legs.length }}
      asksName={false}
      lastFilledLeg={lastFilledLeg(team)}
      onSave={async (_values, changed) => {
        if (await save(buildRaceSetupPatches(team, changed), t('teams.setup.saved'))) navigation.goBack();
        return null;
      }}
    />
  );
}
