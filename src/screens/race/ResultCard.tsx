// The team's time, once the finish is recorded.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Stack, Text, useConfirm } from '@/components/ui';
import { buildReopenPatches } from '@/domain/handoffs';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useStores } from '@/hooks/useStores';
import { useCan, useIsPractice, useSave, useTeam } from '@/hooks/useTeam';
import { SECOND_MS } from '@/lib/time';
import { HeroFigure } from './Figures';

export function ResultCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const confirm = useConfirm();
  const save = useSave();
  const team = useTeam();
  const { clock } = useStores();
  const isPractice = useIsPractice();
  const canEditRace = useCan('editRace');
  const { startAt, finish } = useProjection();
  const finishedAt = finish?.actualArrivalAt ?? startAt;
  const time = format.clock(finishedAt, { weekday: true });

  async function reopen() {
    const question = {
      title: t('race.reopen.title'),
      text: t('race.reopen.text', { time }),
      confirmLabel: t('race.reopen.confirm'),
    };
    if (await confirm(question)) await save(buildReopenPatches(team, clock.now()), t('race.reopen.done'));
  }

  return (
    <Card raised gap="md">
      <Stack gap="none">
        <HeroFigure
          name={t('race.result.time')}
          value={format.elapsed((finishedAt - startAt) / SECOND_MS)}
          tone="primary"
          tag={<Icon name="flag-checkered" size={24} tone="primary" />}
          testID="team-time"
        />
        <Text tone="secondary">{t('race.result.text', { time })}</Text>
      </Stack>
      <Stack gap="xs">
        <Button
          label={t('race.result.see')}
          icon="trophy-outline"
          onPress={() => navigation.navigate('Results')}
        />
        {canEditRace && !isPractice && (
          <Button
            label={t('teams.again.title')}
            variant="tonal"
            onPress={() => navigation.navigate('RaceAgain')}
          />
        )}
        {canEditRace && (
          <Button
            label={t('race.reopen.button')}
            variant="text"
            tone="secondary"
            size="small"
            onPress={reopen}
          />
        )}
      </Stack>
    </Card>
  );
}
