// The one screen on which a lead enters, corrects or moves an exchange's time.
import { type RouteProp, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LightStatusBar, Segmented } from '@/components/ui';
import { listRealRecords } from '@/domain/handoffs';
import { useMe } from '@/hooks/useTeam';
import { getNearestExchange } from '@/raceDay/recordChecks';
import { ThemeScope } from '@/theme';
import type { HandoffRoutes } from '..';
import { useIncidentTeam, useOpenedAt } from '../../incidents/useIncidentTeam';
import { ExchangeField } from './ExchangeField';
import { MoveForm } from './MoveForm';
import { TimeForm } from './TimeForm';

const MODES = ['time', 'exchange'] as const;

export function FixTimeScreen({ route: { params } }: { route: RouteProp<HandoffRoutes, 'FixTime'> }) {
  if (!params?.isOverRecorder) return <FixTime params={params} />;
  // A light page would dazzle someone who comes from the recorder at night.
  return (
    <ThemeScope name="recorder">
      <FixTime params={params} />
      <LightStatusBar />
    </ThemeScope>
  );
}

function FixTime({ params }: { params: HandoffRoutes['FixTime'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const team = useIncidentTeam();
  const { van } = useMe();
  const openedAt = useOpenedAt();
  const [exchangeNumber, setExchangeNumber] = useState(
    () => params?.exchangeNumber ?? getNearestExchange(team, van, openedAt),
  );
  const [mode, setMode] = useState<(typeof MODES)[number]>('time');
  const records = listRealRecords(team, exchangeNumber).sort((a, b) => b.at - a.at);
  const [latestRecord] = records;

  const formProps = {
    exchangeNumber,
    // The list of incidents passes no params, and its screens return to the tabs.
    onDone: params && navigation.goBack,
    children: (
      <>
        <ExchangeField
          label={t('handoff.fix.exchange')}
          near={exchangeNumber}
          value={exchangeNumber}
          onChange={setExchangeNumber}
        />
        {latestRecord && (
          <Segmented
            label={t('handoff.fix.mode.label')}
            options={MODES.map((value) => ({ value, label: t(`handoff.fix.mode.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        )}
      </>
    ),
  };
  return mode === 'exchange' && latestRecord ? (
    <MoveForm key={exchangeNumber} {...formProps} records={records} initialRecord={latestRecord} />
  ) : (
    <TimeForm key={exchangeNumber} {...formProps} pressedAt={params?.pressedAt} wasHeard={params?.wasHeard} />
  );
}
