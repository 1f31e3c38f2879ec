// Many GPX files in one import, with the leg that each will fill shown first.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LegSummary } from '@/components/course/LegSummary';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  Fact,
  FormScreen,
  PickerSheet,
  ScreenList,
  Section,
  Stack,
  Text,
} from '@/components/ui';
import {
  gapBeforeKm,
  type LegRefusal,
  type Match,
  matchedLegs,
  readBatch,
  rematch,
} from '@/domain/course/gpx/batch';
import type { ImportedLeg } from '@/domain/course/importLegs';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { i18n } from '@/i18n';
import { refusalText, routeCautions } from '@/i18n/importProblems';
import { ImportSummary } from '../ImportSummary';
import { useSaveImport } from '../useImport';
import { useGpxReading } from './useGpxReading';

const isRefused = ({ outcome }: Match) => 'cause' in outcome;

const nameOf = ({ name, track }: Match) => (track ? i18n.t('imports.gpx.track', { name, track }) : name);

export function ImportGpxScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const legCount = useTeam().legs.length;
  const saveImport = useSaveImport();
  const [batch, setBatch] = useState<Match[] | LegRefusal>([]);
  const [moving, setMoving] = useState<Match>();
  const gpx = useGpxReading({ multiple: true }, async (files, pacing) => {
    const read = await readBatch(files, legCount, pacing);
    if (!pacing.signal?.aborted) setBatch(read);
  });

  const matches = 'cause' in batch || gpx.progress ? [] : batch;
  const legs = matchedLegs(matches);
  const refused = matches.filter(isRefused);
  const namesByLeg = new Map(matches.map((match) => [match.legNumber, nameOf(match)]));
  const lastLeg = Math.max(legCount, matches.length, ...matches.map(({ legNumber }) => legNumber ?? 0));
  const legChoices = Array.from({ length: lastLeg }, (_, index) => ({
    value: index + 1,
    label: t('course.leg', { number: index + 1 }),
    detail: namesByLeg.get(index + 1),
  }));

  return (
    <FormScreen
      title={t('imports.gpx.heading')}
      scroll={matches.length === 0}
      saveLabel={t('imports.import')}
      saveDisabled={legs.length === 0}
      isDirty={legs.length > 0}
      onSave={() => saveImport(legs)}
    >
      {gpx.progress}
      {!gpx.progress && 'cause' in batch && (
        <Banner tone="error" title={t('imports.failed')} text={refusalText(batch, format)} />
      )}
      {!gpx.progress && matches.length === 0 && (
        <EmptyState
          icon="file-multiple-outline"
          title={t('imports.gpx.emptyTitle')}
          text={t('imports.gpx.emptyText')}
        >
          <Button label={t('imports.gpx.choose')} onPress={gpx.choose} />
        </EmptyState>
      )}
      {matches.length > 0 && (
        <ScreenList
          data={[...refused, ...matches.filter((match) => !isRefused(match))]}
          initialNumToRender={6}
          windowSize={7}
          renderItem={({ item }) => <MatchCard match={item} legs={legs} onPress={() => setMoving(item)} />}
          ListHeaderComponent={
            <Stack>
              {refused.length > 0 && (
                <Banner tone="error" text={t('imports.gpx.refused', { count: refused.length })} />
              )}
              {legs.length > 0 && <ImportSummary legs={legs} />}
              <Section
                title={t('imports.gpx.files')}
                action={{ label: t('imports.gpx.chooseOthers'), onPress: gpx.choose }}
              />
              <Text tone="secondary">{t('imports.gpx.hint')}</Text>
            </Stack>
          }
        />
      )}
      {moving && (
        <PickerSheet<number | null>
          title={t('imports.gpx.whichLeg', { name: nameOf(moving) })}
          options={[{ value: null, label: t('imports.gpx.leaveOut') }, ...legChoices]}
          value={moving.legNumber}
          onPick={(legNumber) => setBatch(rematch(matches, moving, legNumber))}
          onClose={() => setMoving(undefined)}
        />
      )}
    </FormScreen>
  );
}

function MatchCard({ match, legs, onPress }: { match: Match; legs: ImportedLeg[]; onPress(): void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { outcome, legNumber } = match;
  const leg = legs.find(({ number }) => number === legNumber);
  const gapKm = leg && gapBeforeKm(legs, leg.number);
  const problems = 'cause' in outcome ? [refusalText(outcome, format)] : routeCautions(outcome);
  if (gapKm)
    problems.push(t('imports.gpx.gap', { distance: format.distance(gapKm), number: leg.number - 1 }));
  return (
    <Card onPress={onPress}>
      {leg ? (
        <LegSummary leg={leg} />
      ) : (
        <Text variant="subheading" tone="secondary">
          {legNumber === null ? t('imports.gpx.leftOut') : t('course.leg', { number: legNumber })}
        </Text>
      )}
      <Fact icon="file-outline" text={nameOf(match)} />
      {problems.map((text) => (
        <Fact key={text} icon="alert-outline" tone={'cause' in outcome ? 'error' : 'warning'} text={text} />
      ))}
    </Card>
  );
}
