import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '@/components/ui';
import type { Handoff } from '@/domain/entities';
import { finishNumber, latestRealHandoff } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useTeam } from '@/hooks/useTeam';
import { describeRecordTime } from '@/i18n/describeRecordTime';
import { exchangeText } from '@/i18n/exchange';
import { shareText } from '@/services/device/share';
import { composeUpdate } from '@/sync/textUpdate';

export function SendUpdate() {
  const { t } = useTranslation();
  const stores = useStores();
  const team = useTeam();
  const format = useFormat();
  const latest = latestRealHandoff(team);

  async function send(handoff: Handoff) {
    const { exchangeNumber: number, at } = handoff;
    const kind = number === 0 ? 'start' : number === finishNumber(team) ? 'finish' : 'exchange';
    const { replica } = stores.team.getState();
    const lines = [
      t(`updates.line.${kind}`, { number, time: format.clock(at, { weekday: true }) }),
      t('updates.line.short', { number, time: format.clock(at) }),
    ];
    const text = replica && composeUpdate(replica, handoff, lines);
    const outcome = text ? await shareText(text) : 'tooLong';
    if (outcome !== 'offered')
      stores.notices.getState().show({ text: t(`updates.send.${outcome}`), isProblem: outcome !== 'copied' });
  }

  if (!latest)
    return (
      <Card>
        <Text tone="secondary">{t('updates.send.nothing')}</Text>
      </Card>
    );
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="subheading">{exchangeText(team, latest.exchangeNumber).title}</Text>
        <Text tone="secondary">{describeRecordTime(latest, team, format)}</Text>
      </Stack>
      <Button
        label={t('updates.send.button')}
        icon="message-arrow-right-outline"
        onPress={() => send(latest)}
      />
    </Card>
  );
}
