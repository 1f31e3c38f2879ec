// Records from a clock that was ahead of this phone's. Only the team knows which was wrong, so both fixes are offered.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, Banner } from '@/components/ui';
import type { Handoff } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useCan, useTeam } from '@/hooks/useTeam';
import { getExchangeLabels } from '@/i18n/exchange';
import { SECOND_MS } from '@/lib/time';
import { getClockSkewMs } from '@/raceDay/clockSkews';

interface Props {
  /** Corrections must keep the exchanges in order, so they begin with the first skewed record. */
  firstRecord: Handoff;
  recordCount: number;
}

export function ClockSkewBanner({ firstRecord, recordCount: count }: Props) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { clockSkews } = useStores();
  const format = useFormat();
  const team = useTeam();
  const canCorrect = useCan('correctTimes');
  const [isChoosing, setIsChoosing] = useState(false);

  const { exchangeNumber } = firstRecord;
  const exchange = getExchangeLabels(team, exchangeNumber).short;
  const causes = [
    {
      name: 'fast',
      icon: 'clock-edit-outline',
      isAllowed: canCorrect,
      run: () => navigate('FixTime', { exchangeNumber }),
    },
    { name: 'slow', icon: 'cellphone', isAllowed: true, run: () => clockSkews.getState().clearSkews() },
  ] as const;
  const fixes = causes
    .filter(({ isAllowed }) => isAllowed)
    .map(({ name, icon, run }) => ({
      icon,
      run,
      label: t(`race.skew.${name}.label`),
      detail: t(`race.skew.${name}.detail`, { exchange }),
    }));

  const text = t('race.skew.text', {
    count,
    span: format.span(getClockSkewMs(team, firstRecord) / SECOND_MS),
  });
  return (
    <>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('race.skew.title', { count, exchange })}
        text={canCorrect ? text : `${text} ${t('race.skew.askLead', { count })}`}
        action={{
          label: t(canCorrect ? 'race.skew.fix' : 'race.skew.askOwnClock'),
          onPress: () => setIsChoosing(true),
        }}
      />
      <ActionSheet
        visible={isChoosing}
        title={t('race.skew.question')}
        actions={fixes}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
