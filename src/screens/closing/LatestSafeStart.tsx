import { useTranslation } from 'react-i18next';
import { Card, Fact, Text } from '@/components/ui';
import type { Team } from '@/domain/entities';
import { getRaceStartAt } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { getExchangeLabels } from '@/i18n/exchange';
import { getLatestSafeStart } from '@/raceDay/closingTimes';
import { HeroFigure } from '../race/Figures';

export function LatestSafeStart({ team, now }: { team: Team; now: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const latest = getLatestSafeStart(team, now);
  if (!latest) return null;

  const startAt = getRaceStartAt(team);
  const isInTime = startAt <= latest.at;
  const { digits, period } = format.clockParts(latest.at);
  return (
    <Card raised>
      <HeroFigure
        isModest
        name={t('closing.start.name')}
        value={digits}
        period={period}
        notes={[format.date(latest.at, { year: false })]}
        tone={isInTime ? 'primary' : 'warning'}
        testID="latest-safe-start"
      />
      <Text>
        {t(isInTime ? 'closing.start.inTime' : 'closing.start.tooLate', {
          time: format.clock(startAt, { weekday: true }),
        })}
      </Text>
      <Fact
        icon="clock-alert-outline"
        text={t('closing.start.decidedBy', {
          exchange: getExchangeLabels(team, latest.exchangeNumber).title,
        })}
      />
    </Card>
  );
}
