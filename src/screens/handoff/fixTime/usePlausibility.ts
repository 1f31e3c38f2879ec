import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useIsPractice } from '@/hooks/useTeam';
import { describeRecordWarning } from '@/i18n/describeRecordWarning';
import { getExchangeLabels } from '@/i18n/exchange';
import { clampMistimedRecords } from '@/raceDay';
import { isFutureTime } from '@/raceDay/recordBounds';
import { checkRecordTime, getExpectedAt } from '@/raceDay/recordChecks';
import { useIncidentTeam, useOpenedAt } from '../../incidents/useIncidentTeam';

/** Judges a typed time against the projection, ignoring the exchange's current record, which may be the wrong one. */
export function usePlausibility(exchangeNumber: number) {
  const { t } = useTranslation();
  const { clock } = useStores();
  const format = useFormat();
  const confirm = useConfirm();
  const isPractice = useIsPractice();
  const recordedTeam = useIncidentTeam();
  const openedAt = useOpenedAt();
  const team = useMemo(() => {
    const handoffs = recordedTeam.handoffs.map((handoff, number) =>
      number === exchangeNumber ? null : handoff,
    );
    return clampMistimedRecords({ ...recordedTeam, handoffs }, openedAt);
  }, [recordedTeam, exchangeNumber, openedAt]);

  function getWarningText(at: number): string | null {
    // A practice race may run ahead of the clock.
    if (isFutureTime(at, clock.now()))
      return isPractice ? null : t('handoff.fix.future', { time: format.clock(at, { weekday: true }) });
    const warning = checkRecordTime(team, exchangeNumber, at);
    return (
      warning && describeRecordWarning(warning, getExchangeLabels(team, exchangeNumber).short, at, format)
    );
  }

  /** Resolves to true if `at` is plausible, or if the user confirms it. */
  async function confirmTime(at: number): Promise<boolean> {
    const warning = getWarningText(at);
    if (warning === null) return true;
    return confirm({
      title: t('handoff.fix.confirm.title'),
      text: t('handoff.fix.confirm.text', { warning }),
      confirmLabel: t('handoff.fix.confirm.save'),
    });
  }

  return { referenceAt: getExpectedAt(team, exchangeNumber) ?? openedAt, confirmTime };
}
