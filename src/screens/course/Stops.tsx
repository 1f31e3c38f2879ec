// The stops on the course's timeline: one for each leg, and the finish.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LegSummary } from '@/components/course/LegSummary';
import { Card, Tag, Text, TimelineItem } from '@/components/ui';
import { getPlaceValues } from '@/domain/course/edits';
import { isDraft } from '@/domain/course/totals';
import type { Leg, Team } from '@/domain/entities';
import { legTempC, realHandoff, runnerOf } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useTeam } from '@/hooks/useTeam';
import { vanTone } from '@/theme';

function placeText(team: Team, exchangeNumber: number): string {
  const { name, point } = getPlaceValues(team, exchangeNumber);
  return name || point;
}

export function LegStop({ leg }: { leg: Leg }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const canEdit = useCan('editCourse');
  const { id: legId, number } = leg;
  const runner = runnerOf(team, leg);
  const tone = runner && !leg.skipped ? vanTone(runner.van) : 'faint';
  return (
    <TimelineItem tone={tone} mark={`${number}`} isFirst={number === 1}>
      <Card
        testID={`course-leg-${number}`}
        onPress={() => (canEdit ? navigate('LegForm', { legId }) : navigate('LegBreakdown', { legId }))}
      >
        <LegSummary
          leg={leg}
          from={placeText(team, number - 1)}
          to={placeText(team, number)}
          tempC={legTempC(leg)}
        >
          {leg.skipped ? (
            <Tag tone="secondary" label={t('course.card.skipped')} />
          ) : (
            runner && (
              <Tag
                tone={tone}
                label={t('course.card.runner', { name: format.name(runner), van: format.van(runner.van) })}
              />
            )
          )}
          {isDraft(leg) && <Tag tone="warning" label={t('course.card.noDistance')} />}
          {realHandoff(team, number) && <Tag tone="success" icon="check" label={t('course.card.run')} />}
        </LegSummary>
      </Card>
    </TimelineItem>
  );
}

export function FinishStop() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const team = useTeam();
  const canEdit = useCan('editCourse');
  const number = team.legs.length;
  const place = placeText(team, number);
  return (
    <TimelineItem icon="flag-checkered" isLast>
      <Card
        gap="none"
        onPress={canEdit ? () => navigate('ExchangeForm', { exchangeNumber: number }) : undefined}
      >
        <Text variant="subheading">{t('course.card.finish', { number })}</Text>
        <Text tone={place ? 'text' : 'secondary'}>
          {place || t(canEdit ? 'course.card.setFinish' : 'course.card.noFinish')}
        </Text>
      </Card>
    </TimelineItem>
  );
}
