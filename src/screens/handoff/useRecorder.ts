// The recorder's state: the exchange shown, the last tap, and any question about it.
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Change } from '@shared/change';
import { rowId } from '@shared/ids';
import type { Handoff, Team } from '@/domain/entities';
import {
  buildDeleteRecordPatch,
  isWithdrawn,
  listRecordsOfSameHandoff,
  listMissingExchanges,
  buildMoveRecordPatch,
  buildRecordPatch,
} from '@/domain/handoffs';
import { canWrite } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { getExchangeLabels } from '@/i18n/exchange';
import { clampMistimedRecords } from '@/raceDay';
import { buildEstimatePatches } from '@/raceDay/estimates';
import { checkRecordTime, type RecordWarning } from '@/raceDay/recordChecks';
import { haptics } from '@/services/device/haptics';
import { NOTICE_DURATION_MS } from '@/store/noticeStore';
import { buildUndoPatches } from '@/sync/revert';
import { useShownExchange } from './useShownExchange';

const DOUBLE_TAP_MS = 2000;

export interface Press {
  exchangeNumber: number;
  at: number;
}

export type QuestionStep = 'askIfStarted' | 'askToEstimate' | 'askExchange';

interface TapState {
  recordId: string;
  /** The undo period starts once any question is answered. */
  step: QuestionStep | 'undoable' | 'settled';
  warning: RecordWarning | null;
  /** The team without the tap, against which its time is judged. */
  teamBefore: Team;
  /** The changes that moved the tap, which may have moved teammates' records too. */
  moves: readonly Change[];
}

export type Tap = TapState & { record: Handoff };

export function useRecorder() {
  const { t } = useTranslation();
  const { clock, notices, team: teamStore } = useStores();
  const team = useTeam();
  const me = useMe();
  const save = useSave();
  const format = useFormat();
  const [tapState, setTapState] = useState<TapState | null>(null);
  const [unsavedPress, setUnsavedPress] = useState<Press | null>(null);
  const lastPressAt = useRef(-Infinity);

  // The record is read from the team, so a teammate's move or deletion of it shows here too.
  const record = team.records.find((other) => other.id === tapState?.recordId && !isWithdrawn(other)) ?? null;
  const tap: Tap | null = tapState && record && { ...tapState, record };
  const isTapActive = tap !== null && tap.step !== 'settled';
  const { exchangeNumber, isTarget, selectExchange } = useShownExchange(record, isTapActive);

  const updateTap = (values: Partial<TapState>) =>
    setTapState((current) => current && { ...current, ...values });
  const getFirstStep = (number: number) =>
    listMissingExchanges(teamStore.getState().team, number).length > 0 ? 'askToEstimate' : 'undoable';

  // The missing times can also arrive from the other van while the question is open.
  if (tap?.step === 'askToEstimate' && getFirstStep(tap.record.exchangeNumber) === 'undoable')
    updateTap({ step: 'undoable' });

  const isDoubleTap = (at: number) => Math.abs(at - lastPressAt.current) < DOUBLE_TAP_MS;

  async function recordTap(press: Press = { exchangeNumber, at: clock.now() }) {
    const { exchangeNumber: number, at } = press;
    if (isDoubleTap(at)) return;
    lastPressAt.current = at;
    const saved = await save([buildRecordPatch(team, number, at, 'tap')]);
    if (!saved || !saved.change) {
      lastPressAt.current = -Infinity;
      setUnsavedPress(press);
      return;
    }
    haptics.success();
    const teamBefore = clampMistimedRecords(team, at);
    const warning = checkRecordTime(teamBefore, number, at);
    setTapState({
      recordId: rowId(saved.change),
      step: number === 0 && warning?.kind === 'tooEarly' ? 'askIfStarted' : getFirstStep(number),
      warning,
      teamBefore,
      moves: [],
    });
  }

  async function undoTap() {
    if (!tap) return;
    lastPressAt.current = -Infinity;
    const restorePatches = buildUndoPatches(teamStore.getState().team, tap.moves).filter(
      ({ id }) => id !== tap.recordId,
    );
    await save([buildDeleteRecordPatch(tap.recordId), ...restorePatches]);
  }

  async function moveTap(number: number) {
    if (!tap) return;
    const patches = listRecordsOfSameHandoff(team, tap.record)
      .map(({ id }) => buildMoveRecordPatch(team, id, number))
      .filter((patch) => canWrite(team, me, patch));
    const saved = await save(patches);
    if (!saved || !saved.change) return;
    selectExchange(number, tap.record.at);
    updateTap({
      step: getFirstStep(number),
      warning: checkRecordTime(tap.teamBefore, number, tap.record.at),
      moves: [...tap.moves, saved.change],
    });
  }

  const offerUndo = useEffectEvent(() => {
    if (!record) return;
    const exchange = getExchangeLabels(team, record.exchangeNumber).short;
    notices.getState().show({
      text: t('handoff.saved', { exchange, time: format.clock(record.at, { seconds: true }) }),
      action: { label: t('storage.undo'), run: undoTap },
    });
    return clock.after(NOTICE_DURATION_MS, () => updateTap({ step: 'settled' }));
  });
  const undoableRecordId = tap?.step === 'undoable' ? tap.recordId : null;
  // A layout effect shows Undo in the same frame as the record.
  useLayoutEffect(() => (undoableRecordId === null ? undefined : offerUndo()), [undoableRecordId]);

  // While a question is open, or once the tap is deleted, an Undo on screen would not undo this tap.
  const hasStaleUndo = tapState !== null && tapState.step !== 'settled' && undoableRecordId === null;
  useEffect(() => {
    if (hasStaleUndo) notices.getState().dismissActions();
  }, [hasStaleUndo, notices]);

  return {
    exchangeNumber,
    isTarget,
    tap,
    unsavedPress,
    setUnsavedPress,
    selectExchange,
    recordTap,
    undoTap,
    /** A question's Undo opens over the main button, where the second press of a double tap lands. */
    undoUnlessDoubleTap: () => isDoubleTap(clock.now()) || undoTap(),
    moveTap,
    confirmTap: () => record && updateTap({ step: getFirstStep(record.exchangeNumber), warning: null }),
    setStep: (step: Tap['step']) => updateTap({ step }),
    saveEstimates: () => record && save(buildEstimatePatches(team, record.exchangeNumber)),
  };
}

export type Recorder = ReturnType<typeof useRecorder>;
