import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getRaceStatus } from '@/domain/race';
import { buildRaceSetupPatches, getRaceSetup, lastFilledLeg } from '@/domain/raceSetup';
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
  return (
    <RaceSetupForm
      initial={{ ...getRaceSetup(team), displayName: '' }}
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
