import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecordPatch, isWithdrawn, moveRecordPatch, orderClash } from '@/domain/handoffs';
import { ownerOfDevice } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { exchangeText } from '@/i18n/exchange';
import { likeliestExchange } from '@/projection/misfiled';
import { clashText } from './clashText';
import { ExchangeField } from './ExchangeField';
import { IncidentFrame, NothingToMend } from './IncidentFrame';
import { PickField } from './PickField';
import { usePreview, useIncidentTeam } from './useIncidentTeam';

export function WrongExchangeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useIncidentTeam();
  const taps = team.records
    .filter((record) => record.kind !== 'estimate' && !isWithdrawn(record))
    .sort((a, b) => b.at - a.at);
  const [choice, setChoice] = useState<{ tapId?: string; target?: number }>({ tapId: taps[0]?.id });
  const tap = taps.find(({ id }) => id === choice.tapId) ?? taps[0];
  const without = usePreview(tap ? [deleteRecordPatch(tap.id)] : []);
  if (!tap) return <NothingToMend title={t('incidents.WrongExchange.title')} lacking="taps" />;

  const target = choice.target ?? likeliestExchange(without, tap) ?? tap.exchangeNumber;
  const isMoved = target !== tap.exchangeNumber;
  return (
    <IncidentFrame
      incident="WrongExchange"
      intro={t('incidents.WrongExchange.intro')}
      patches={isMoved ? [moveRecordPatch(team, tap.id, target)] : []}
      problem={isMoved ? clashText(team, orderClash(without, target, tap.at), format) : null}
      doneText={t('incidents.WrongExchange.done', { exchange: exchangeText(team, target).short })}
    >
      <PickField
        label={t('incidents.WrongExchange.tap')}
        options={taps.map(({ id, at, exchangeNumber, device }) => ({
          value: id,
          label: t('incidents.WrongExchange.tapAt', {
            time: format.clock(at, { weekday: true, seconds: true }),
            exchange: exchangeText(team, exchangeNumber).short,
          }),
          detail: t('incidents.WrongExchange.tapBy', { name: format.name(ownerOfDevice(team, device)) }),
        }))}
        value={tap.id}
        onChange={(tapId) => setChoice({ tapId })}
      />
      <ExchangeField
        label={t('incidents.WrongExchange.target')}
        near={tap.exchangeNumber}
        value={isMoved ? target : choice.target}
        onChange={(number) => setChoice({ tapId: tap.id, target: number })}
      />
    </IncidentFrame>
  );
}
