// Sets a handoff back by a few minutes: from its tap, or from now if nobody tapped.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Field, FilterChips } from '@/components/ui';
import { orderClash, recordPatch } from '@/domain/handoffs';
import { realHandoff } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useTeam';
import { exchangeText } from '@/i18n/exchange';
import { MINUTE_MS } from '@/lib/time';
import { exchangeJustPassed } from '@/projection/misfiled';
import { clashText } from './clashText';
import { ExchangeField } from './ExchangeField';
import { IncidentFrame } from './IncidentFrame';
import { useOpenedAt, useIncidentTeam } from './useIncidentTeam';

const MINUTES = [1, 2, 3, 5, 10];

export function LateTapScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useIncidentTeam();
  const { van } = useMe();
  const openedAt = useOpenedAt();
  const [exchangeNumber, setExchangeNumber] = useState(() => exchangeJustPassed(team, van, openedAt));
  const [minutes, setMinutes] = useState(2);
  const recorded = realHandoff(team, exchangeNumber);
  const at = (recorded?.at ?? openedAt) - minutes * MINUTE_MS;
  const time = format.clock(at, { weekday: true, seconds: true });
  const question = recorded
    ? t('incidents.LateTap.recorded', { time: format.clock(recorded.at, { seconds: true }) })
    : t('incidents.LateTap.unrecorded');
  return (
    <IncidentFrame
      incident="LateTap"
      patches={[recordPatch(team, exchangeNumber, at, 'correction')]}
      problem={clashText(team, orderClash(team, exchangeNumber, at), format)}
      doneText={t('handoff.correct.saved', { exchange: exchangeText(team, exchangeNumber).short, time })}
    >
      <ExchangeField
        label={t('incidents.exchange')}
        near={exchangeNumber}
        value={exchangeNumber}
        onChange={setExchangeNumber}
      />
      <Field label={question} hint={t('incidents.LateTap.result', { time })}>
        <FilterChips
          label={question}
          options={MINUTES.map((value) => ({
            value,
            label: t(recorded ? 'incidents.LateTap.earlier' : 'format.ago', {
              span: format.span(value * 60),
            }),
          }))}
          value={minutes}
          onChange={setMinutes}
        />
      </Field>
      <Button
        variant="outline"
        size="small"
        label={t('incidents.LateTap.exact')}
        onPress={() => navigation.dispatch(StackActions.replace('CorrectTime', { exchangeNumber }))}
      />
    </IncidentFrame>
  );
}
