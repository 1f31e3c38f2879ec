import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui';
import type { Team } from '@/domain/entities';
import type { LegPlan } from '@/raceDay';
import { getLegDaylight } from '@/raceDay/daylight';

const TAGS = {
  dark: { icon: 'weather-night', tone: 'info', labelKey: 'race.mine.dark' },
  mayBeDark: { icon: 'weather-sunset', tone: 'info', labelKey: 'pace.mayBeDark' },
  daylight: { icon: 'white-balance-sunny', tone: 'accent', labelKey: 'race.mine.daylight' },
} as const;

/** Renders nothing for a leg whose time of day is unknown. */
export function DaylightTag({ team, plan }: { team: Team; plan: LegPlan }) {
  const { t } = useTranslation();
  if ((plan.times.actualArrivalAt ?? plan.times.bestArrivalAt) === null) return null;
  const { labelKey, ...tag } = TAGS[getLegDaylight(team, plan)];
  return <Tag {...tag} label={t(labelKey)} />;
}
