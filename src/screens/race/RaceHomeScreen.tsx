// The app's face. One card answers "when do we leave, and for where?" or "when do I run?"; the rest lies beneath it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, HeroScreen } from '@/components/ui';
import { sumDistanceKm } from '@/domain/roster/assignments';
import { TightestClosingTime } from '../closing/TightestClosingTime';
import { GetReadyPrompt } from '../sync/GetReadyPrompt';
import { Checklist } from './Checklist';
import { MainCard } from './MainCard';
import { MyLegs } from './MyLegs';
import { RaceBanner } from './RaceBanner';
import { RaceHeader } from './RaceHeader';
import { RaceLinks } from './RaceLinks';
import { StopCard } from './StopCard';
import { useRaceNow } from './useRaceNow';
import { WholeRace } from './WholeRace';

export function RaceHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const race = useRaceNow();
  const { now, team, status, position, vanStatus, nearLeg } = race;
  const hasCourse = sumDistanceKm(team.legs) > 0;
  const isPlanning = status === 'planning';
  const recorder = {
    label: t('race.record'),
    icon: 'gesture-tap',
    onPress: () => navigation.navigate('Recorder'),
  } as const;
  return (
    <HeroScreen header={<RaceHeader {...race} />}>
      <MainCard {...race} />
      {position && <Button {...recorder} tone="urgent" size="large" />}
      {!isPlanning && hasCourse && <RaceBanner {...race} />}
      {position && nearLeg && vanStatus && (
        <StopCard vanStatus={vanStatus} now={now} isSecondary omitsPlace={vanStatus.stop.drop === nearLeg} />
      )}
      {isPlanning && <MyLegs {...race} />}
      {(isPlanning || !hasCourse) && <Checklist />}
      {status !== 'finished' && <GetReadyPrompt />}
      {hasCourse && <WholeRace {...race} />}
      <TightestClosingTime {...race} />
      {isPlanning ? hasCourse && <Button {...recorder} variant="tonal" /> : <MyLegs {...race} />}
      <RaceLinks status={status} hasVans={team.race.vanCount > 0} />
    </HeroScreen>
  );
}
