// Quiet ways in to everything else on race day.
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section } from '@/components/ui';
import type { RaceStatus } from '@/domain/entities';

const looks = {
  TextUpdate: { icon: 'message-text-outline', tone: 'info' },
  Incidents: { icon: 'lifebuoy', tone: 'warning' },
  Fitness: { icon: 'run-fast', tone: 'primary' },
  DriveTimes: { icon: 'car-clock', tone: 'primary' },
  RaceLog: { icon: 'format-list-bulleted', tone: 'accent' },
  Share: { icon: 'share-variant-outline', tone: 'accent' },
} as const;

const routesWhen: Record<RaceStatus, (keyof typeof looks)[]> = {
  planning: ['Fitness', 'DriveTimes', 'Share', 'Incidents', 'RaceLog'],
  live: ['TextUpdate', 'Incidents', 'DriveTimes', 'Fitness', 'RaceLog', 'Share'],
  finished: ['TextUpdate', 'RaceLog', 'Incidents', 'Fitness', 'Share'],
};

export const RaceLinks = memo(function RaceLinks({
  status,
  hasVans,
}: {
  status: RaceStatus;
  hasVans: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routes = routesWhen[status].filter((route) => hasVans || route !== 'DriveTimes');
  return (
    <Section title={t('race.links.title')}>
      <ListGroup>
        {routes.map((route) => (
          <ListRow
            key={route}
            {...looks[route]}
            title={t(`race.links.${route}.title`)}
            detail={t(`race.links.${route}.detail`)}
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </ListGroup>
    </Section>
  );
});
