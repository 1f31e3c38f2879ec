// What the plan still lacks. Each line leads to its fix, for those whose role allows it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner, type IconName, ListGroup, ListRow, Section } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useMe, useTeam } from '@/hooks/useTeam';
import type { Gap } from '@/projection';
import { getReadiness } from '@/raceDay/readiness';
import { useGapFix } from './useGapFix';

const MAX_NAMED = 4;

const icons = {
  myEffort: 'timer-outline',
  course: 'map-marker-path',
  distances: 'map-marker-distance',
  teammates: 'account-multiple-plus-outline',
  runners: 'account-question-outline',
  efforts: 'timer-outline',
  drives: 'car-clock',
  places: 'map-marker-outline',
  temperatures: 'thermometer',
} satisfies Record<string, IconName>;

interface Item {
  kind: keyof typeof icons;
  /** The legs, exchanges or people that it is about. */
  about?: (string | number)[];
  fix: (() => void) | undefined;
  /** The projection works without it. */
  isOptional?: boolean;
}

function useItems(): Item[] {
  const { navigate } = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const canPlan = useCan('editCourse');
  const fixFor = useGapFix();
  const {
    hasCourse,
    hasTeammates,
    hasTemperatures,
    noDistance,
    noRunner,
    noFitness,
    noPlace,
    guessedDrives,
  } = getReadiness(team);
  const mine = noFitness.find(({ runnerId }) => runnerId === me.id);
  const others = noFitness.filter((gap) => gap !== mine);
  const ifCaptain = (fix: () => void) => (canPlan ? fix : undefined);
  const tab = (screen: 'Course' | 'Roster') => ifCaptain(() => navigate('Tabs', { screen }));
  const legItem = (kind: Item['kind'], gaps: Gap[], screen: 'Course' | 'Roster'): Item | undefined =>
    gaps[0] && {
      kind,
      about: gaps.map(({ legNumber }) => legNumber),
      fix: gaps.length === 1 ? fixFor(gaps[0]) : tab(screen),
    };

  const items: (Item | false | undefined)[] = [
    hasCourse ? legItem('distances', noDistance, 'Course') : { kind: 'course', fix: tab('Course') },
    hasTeammates || noRunner.length === 0
      ? legItem('runners', noRunner, 'Roster')
      : { kind: 'teammates', fix: tab('Roster') },
    mine && { kind: 'myEffort', fix: fixFor(mine) },
    others[0] && {
      kind: 'efforts',
      about: others.map(({ runnerId }) => format.name(team.membersById.get(runnerId ?? ''))),
      fix: fixFor(others[0]),
    },
    hasCourse &&
      guessedDrives.length > 0 && {
        kind: 'drives',
        about: guessedDrives.map(({ exchange }) => exchange.number),
        fix:
          canPlan || guessedDrives.some(({ van }) => van === me.van)
            ? () => navigate('DriveTimes')
            : undefined,
      },
    hasCourse &&
      noPlace.length > 0 && { kind: 'places', about: noPlace, fix: tab('Course'), isOptional: true },
    hasCourse &&
      !hasTemperatures && {
        kind: 'temperatures',
        fix: ifCaptain(() => navigate('Temperatures')),
        isOptional: true,
      },
  ];
  return items.flatMap((item) => (item && (item.fix || !item.isOptional) ? item : []));
}

export function Checklist() {
  const { t } = useTranslation();
  const format = useFormat();
  const items = useItems();
  const formatList = (all: (string | number)[]) =>
    format.list(
      all.length > MAX_NAMED
        ? [...all.slice(0, MAX_NAMED - 1), t('race.todo.more', { count: all.length - MAX_NAMED + 1 })]
        : all,
    );
  return (
    <Section title={t('race.todo.title')}>
      {items.every(({ isOptional }) => isOptional) && <Banner tone="success" text={t('race.todo.ready')} />}
      {items.length > 0 && (
        <ListGroup>
          {items.map(({ kind, about = [], fix, isOptional }) => (
            <ListRow
              key={kind}
              icon={icons[kind]}
              tone={isOptional ? 'info' : 'warning'}
              title={t(`race.todo.${kind}.title`, { count: about.length, list: formatList(about) })}
              detail={t(
                fix
                  ? `race.todo.${kind}.detail`
                  : kind === 'efforts'
                    ? 'race.todo.askLead'
                    : 'race.todo.askCaptain',
              )}
              onPress={fix}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
