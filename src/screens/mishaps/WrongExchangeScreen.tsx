import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteRecordPatch, isWithdrawn, moveRecordPatch, orderClash } from '@/domain/handoffs';
import { ownerOfDevice } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { exchangeText } from '@/i18n/exchange';
import { likeliestExchange } from '@/projection/misfiled';
import { clashText } from './clashText';
import { ExchangeField } from './ExchangeField';
import { MishapFrame, NothingToMend } from './MishapFrame';
import { PickField } from './PickField';
import { usePreview, useRemedyTeam } from './useRemedyTeam';

export function WrongExchangeScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useRemedyTeam();
  const taps = team.records
    .filter((record) => record.kind !== 'estimate' && !isWithdrawn(record))
    .sort((a, b) => b.at - a.at);
  const [choice, setChoice] = useState<{ tapId?: string; target?: number }>({ tapId: taps[0]?.id });
  const tap = taps.find(({ id }) => id === choice.tapId) ?? taps[0];
  const without = usePreview(tap ? [deleteRecordPatch(tap.id)] : []);
  if (!tap) return <NothingToMend title={t('mishaps.WrongExchange.title')} lacking="taps" />;

  const target = choice.target ?? likeliestExchange(without, tap) ?? tap.exchangeNumber;
  const isMoved = target !== tap.exchangeNumber;
  return (
    <MishapFrame
      mishap="WrongExchange"
      intro={t('mishaps.WrongExchange.intro')}
      patches={isMoved ? [moveRecordPatch(team, tap.id, target)] : []}
      problem={isMoved ? clashText(team, orderClash(without, target, tap.at), format) : null}
      doneText={t('mishaps.WrongExchange.done', { exchange: exchangeText(team, target).short })}
    >
      <PickField
        label={t('mishaps.WrongExchange.tap')}
        options={taps.map(({ id, at, exchangeNumber, device }) => ({
          value: id,
          label: t('mishaps.WrongExchange.tapAt', {
            time: format.clock(at, { weekday: true, seconds: true }),
            exchange: exchangeText(team, exchangeNumber).short,
          }),
          detail: t('mishaps.WrongExchange.tapBy', { name: format.name(ownerOfDevice(team, device)) }),
        }))}
        value={tap.id}
        onChange={(tapId) => setChoice({ tapId })}
      />
      <ExchangeField
        label={t('mishaps.WrongExchange.target')}
        near={tap.exchangeNumber}
        value={isMoved ? target : choice.target}
        onChange={(number) => setChoice({ tapId: tap.id, target: number })}
      />
    </MishapFrame>
  );
}
