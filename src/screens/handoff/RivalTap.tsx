import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { buildRecordPatch, findRivalTap } from '@/domain/handoffs';
import { useExchangeLabels } from '@/hooks/useExchangeLabels';
import { useFormat } from '@/hooks/useFormat';
import { useCan, useSave, useTeam } from '@/hooks/useTeam';

/** Where two taps at an exchange are far apart, offers a lead the one that lost. */
export function RivalTap({ exchangeNumber }: { exchangeNumber: number }) {
  const { t } = useTranslation();
  const team = useTeam();
  const save = useSave();
  const format = useFormat();
  const { short: exchange } = useExchangeLabels(exchangeNumber);
  const rival = useCan('correctTimes') ? findRivalTap(team, exchangeNumber) : null;
  if (!rival) return null;
  const words = { exchange, time: format.clock(rival.at, { seconds: true }) };
  const onPress = () =>
    save([buildRecordPatch(team, exchangeNumber, rival.at, 'correction')], t('handoff.fix.saved', words));
  return (
    <Banner
      tone="warning"
      text={t('handoff.rival.text', words)}
      action={{ label: t('handoff.rival.use', words), onPress }}
    />
  );
}
