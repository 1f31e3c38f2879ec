import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroBar } from '@/components/pace/HeroBar';
import {
  Button,
  Card,
  DetailScreen,
  EmptyState,
  HeroScreen,
  IconDisc,
  Row,
  Section,
  StatTile,
  StatTiles,
  Tag,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useShareFeedback } from '@/hooks/useShareFeedback';
import { joinWithDots } from '@/i18n/roster';
import { getResults } from '@/raceDay/results';
import { shareText, shareTextFile } from '@/services/device/share';
import { describeVariance, getVarianceTone } from '../pace/legLook';
import { buildResultsCsv } from './resultsCsv';
import { buildResultsText, describeProgress } from './resultsText';
import { RunnerCard } from './RunnerCard';
import { useResultsTeam } from './useResultsTeam';

const FIRST_CARDS = 2;

function ShareButtons() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useResultsTeam();
  const showOutcome = useShareFeedback();
  const shareAsText = () => shareText(buildResultsText(team, format)).then(showOutcome);
  const shareAsCsv = () =>
    shareTextFile(t('results.fileName', { team: team.name }), 'csv', buildResultsCsv(team, format)).then(
      showOutcome,
    );
  return (
    <Row wrap>
      <Button
        label={t('results.shareText')}
        icon="share-variant-outline"
        onPress={shareAsText}
        style={styles.share}
      />
      <Button
        label={t('results.shareCsv')}
        icon="table-arrow-down"
        variant="tonal"
        onPress={shareAsCsv}
        style={styles.share}
      />
    </Row>
  );
}

export function ResultsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useResultsTeam();
  const { isFinal, elapsedSec, planVarianceSec, distanceKm, paceSecPerKm, legs, runners } = getResults(team);
  const drawn = useDeferredValue(runners, runners.slice(0, FIRST_CARDS));
  if (runners.length === 0)
    return (
      <DetailScreen title={t('results.title')}>
        <EmptyState icon="flag-checkered" title={t('results.empty.title')} text={t('results.empty.text')} />
      </DetailScreen>
    );

  const header = (
    <>
      <HeroBar title={t(isFinal ? 'results.title' : 'results.soFar')} />
      <Text variant="title">{team.name}</Text>
      <Text tone="secondary">{joinWithDots(team.race.name, format.date(team.race.startAt))}</Text>
    </>
  );
  return (
    <HeroScreen header={header}>
      <Card raised gap="xs" style={styles.total}>
        {isFinal && <IconDisc icon="flag-checkered" size={52} />}
        <Text variant="display" tone="primary" numberOfLines={1} adjustsFontSizeToFit testID="results-time">
          {format.elapsed(elapsedSec)}
        </Text>
        <Text tone="secondary">{describeProgress(team, format)}</Text>
        {planVarianceSec !== null && (
          <Tag tone={getVarianceTone(planVarianceSec)} label={describeVariance(planVarianceSec, format)} />
        )}
      </Card>
      <StatTiles>
        <StatTile
          icon="map-marker-distance"
          value={format.distance(distanceKm)}
          label={t('results.distance')}
        />
        <StatTile icon="speedometer" value={format.pace(paceSecPerKm)} label={t('results.pace')} />
        <StatTile icon="run" value={`${legs.length}`} label={t('results.legs')} />
      </StatTiles>
      <ShareButtons />
      <Section title={t('results.runners')}>
        {drawn.map((result) => (
          <RunnerCard key={result.runner?.id ?? ''} result={result} />
        ))}
        <Text variant="small" tone="secondary">
          {t('results.key')}
        </Text>
      </Section>
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  total: { alignItems: 'center' },
  share: { flexGrow: 1 },
});
