// Everything that can be sent to people who are not looking at the app. A row appears once it has something to say.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getMemberOption } from '@/components/roster/options';
import { DetailScreen, Icon, type IconName, ListGroup, ListRow, PickerSheet, Section } from '@/components/ui';
import { getRaceStatus } from '@/domain/race';
import { listRosterMembers } from '@/domain/roster/rotation';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useShareFeedback } from '@/hooks/useShareFeedback';
import { useMe, useTeam } from '@/hooks/useTeam';
import { MINUTE_MS } from '@/lib/time';
import { getRacePosition, listRemainingLegs } from '@/raceDay';
import { getResults } from '@/raceDay/results';
import { shareText } from '@/services/device/share';
import { buildResultsText } from './resultsText';
import {
  buildEffortRequestText,
  buildPlanText,
  buildPositionText,
  buildRunnerText,
  listRunnersWithoutEffort,
} from './shareTexts';
import { useResultsTeam } from './useResultsTeam';

const TEXT_ICONS = {
  position: 'map-marker-radius-outline',
  plan: 'clipboard-text-outline',
  runner: 'run-fast',
  efforts: 'account-clock-outline',
  results: 'trophy-outline',
} satisfies Record<string, IconName>;

function TextRow({
  kind,
  detail,
  onPress,
}: {
  kind: keyof typeof TEXT_ICONS;
  detail: string;
  onPress(): unknown;
}) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={TEXT_ICONS[kind]}
      title={t(`share.${kind}.title`)}
      detail={detail}
      right={<Icon name="share-variant-outline" tone="faint" />}
      onPress={onPress}
    />
  );
}

export function ShareScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useTeam();
  const resultsTeam = useResultsTeam();
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  const showOutcome = useShareFeedback();
  const [isPickingRunner, setIsPickingRunner] = useState(false);

  const context = { team, now, format };
  const position = getRacePosition(team, useMe().van, now);
  const runners = listRosterMembers(team).filter((member) => listRemainingLegs(team, member, now).length > 0);
  const namesWithoutEffort = listRunnersWithoutEffort(team).map(format.name);
  const isFinished = getRaceStatus(team, now) === 'finished';
  const hasResults = getResults(resultsTeam).runners.length > 0;

  const share = (text: string) => shareText(text).then(showOutcome);
  function shareRunnerLegs(runnerId: string) {
    const runner = team.membersById.get(runnerId);
    return runner && share(buildRunnerText(context, runner));
  }

  return (
    <DetailScreen title={t('share.title')}>
      <Section title={t('share.texts')}>
        <ListGroup>
          {position && (
            <TextRow
              kind="position"
              detail={t('share.position.detail')}
              onPress={() => share(buildPositionText(context, position))}
            />
          )}
          {!isFinished && (
            <TextRow
              kind="plan"
              detail={t('share.plan.detail')}
              onPress={() => share(buildPlanText(context))}
            />
          )}
          {runners.length > 0 && (
            <TextRow
              kind="runner"
              detail={t('share.runner.detail')}
              onPress={() => setIsPickingRunner(true)}
            />
          )}
          {!isFinished && namesWithoutEffort.length > 0 && (
            <TextRow
              kind="efforts"
              detail={format.list(namesWithoutEffort)}
              onPress={() => share(buildEffortRequestText(context))}
            />
          )}
          {hasResults && (
            <TextRow
              kind="results"
              detail={t('share.results.detail')}
              onPress={() => share(buildResultsText(resultsTeam, format))}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('share.pages')}>
        <ListGroup>
          <ListRow
            icon="printer-outline"
            tone="accent"
            title={t('share.vanSheet.title')}
            detail={t('share.vanSheet.detail')}
            onPress={() => navigation.navigate('VanSheet')}
          />
          {hasResults && (
            <ListRow
              icon="table-large"
              tone="accent"
              title={t('share.fullResults.title')}
              detail={t('share.fullResults.detail')}
              onPress={() => navigation.navigate('Results')}
            />
          )}
        </ListGroup>
      </Section>
      <PickerSheet
        visible={isPickingRunner}
        title={t('share.runner.pick')}
        options={runners.map((runner) => getMemberOption(team, runner, format))}
        onPick={shareRunnerLegs}
        onClose={() => setIsPickingRunner(false)}
      />
    </DetailScreen>
  );
}
