// The app's face. One glance answers "when do we leave, and for where?"; everything else lies beneath that.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, HeroScreen } from '@/components/ui';
import { totalKm } from '@/domain/roster/assignments';
import { useProjection } from '@/hooks/useProjection';
import { useTeam } from '@/hooks/useTeam';
import { GetReadyPrompt } from '../sync/GetReadyPrompt';
import { Checklist } from './Checklist';
import { GapBanner } from './GapBanner';
import { LateBanner } from './LateBanner';
import { LeadCard } from './LeadCard';
import { MyLegs } from './MyLegs';
import { RaceHeader } from './RaceHeader';
import { RaceLinks } from './RaceLinks';
import { StalePractice } from './StalePractice';
import { useRaceNow } from './useRaceNow';
import { WholeRace } from './WholeRace';

export function RaceHomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { finish } = useProjection();
  const hasCourse = totalKm(useTeam().legs) > 0;
  const race = useRaceNow();
  const { status } = race;
  const recorder = {
    label: t('race.record'),
    icon: 'gesture-tap',
    onPress: () => navigation.navigate('Recorder'),
  } as const;
  return (
    <HeroScreen header={<RaceHeader {...race} />}>
      <StalePractice {...race} />
      <LeadCard {...race} />
      {status === 'live' && finish && <Button {...recorder} tone="urgent" size="large" />}
      <LateBanner {...race} />
      {status === 'planning' || !hasCourse ? <Checklist /> : <GapBanner />}
      {status !== 'finished' && <GetReadyPrompt />}
      {hasCourse && <WholeRace {...race} />}
      {status === 'planning' && hasCourse && <Button {...recorder} variant="tonal" />}
      <MyLegs runningNumber={race.heldUntil === null ? race.news?.known.number : undefined} />
      <RaceLinks status={status} />
    </HeroScreen>
  );
}
