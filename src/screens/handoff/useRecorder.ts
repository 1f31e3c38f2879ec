// The recorder's state: the exchange on show, the tap that can still be undone, and any question about it.
import { useCallback, useEffect, useRef, useState } from 'react';
import { rowId } from '@shared/ids';
import { deleteRecordPatch, missingBefore, moveRecordPatch, recordPatch } from '@/domain/handoffs';
import { realHandoff } from '@/domain/race';
import { useStores } from '@/hooks/useStores';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import { projectTeam, vanStops } from '@/projection';
import {
  type Doubt,
  doubtAboutTap,
  buildEstimatePatches,
  type Opening,
  recorderOpening,
} from '@/projection/recording';
import { haptics } from '@/services/device/haptics';

const DOUBLE_TAP_MS = 2000;
const UNDO_MS = 5000;
/** After a teammate's tap the recorder stays put this long, so that a thumb already on its way files a duplicate. */
const LINGER_MS = 60_000;
const SLEPT_MS = 60 * 60_000;

export interface Tap {
  recordId: string;
  exchangeNumber: number;
  at: number;
  doubt: Doubt | null;
  /** The five seconds of undo start once any question is answered. */
  step: 'askToEstimate' | 'askWhere' | 'undoable' | 'settled';
}

type Shown = Opening & { isChosen?: boolean };

const chosen = (exchangeNumber: number): Shown => ({ exchangeNumber, passedOver: null, isChosen: true });

export function useRecorder(openAt: number | undefined) {
  const { clock, foreground, team: store } = useStores();
  const team = useTeam();
  const { van } = useMe();
  const save = useSave();
  const opening = useCallback(
    () => recorderOpening(store.getState().team, store.getState().me.van, clock.now()),
    [store, clock],
  );
  const [shown, setShown] = useState<Shown>(() => (openAt === undefined ? opening() : chosen(openAt)));
  const [tap, setTap] = useState<Tap | null>(null);
  const lastPressAt = useRef(-Infinity);

  // The vans meet at an exchange, so the missing times often arrive while the question about them is open.
  if (tap?.step === 'askToEstimate' && missingBefore(team, tap.exchangeNumber).length === 0)
    setTap({ ...tap, step: 'undoable' });

  useEffect(() => {
    if (tap?.step !== 'undoable') return;
    return clock.after(UNDO_MS, () => {
      setTap({ ...tap, step: 'settled' });
      setShown((current) => (current.exchangeNumber === tap.exchangeNumber ? opening() : current));
    });
  }, [tap, clock, opening]);

  // Left alone on an exchange that the race has passed, the recorder goes to the one that is due.
  const isPassed =
    !!realHandoff(team, shown.exchangeNumber) || projectTeam(team).reached > shown.exchangeNumber;
  // So it does from the other van's, of which no news may come before this van's own exchange is due.
  const isOtherVans =
    !shown.isChosen && vanStops(team, van).every(({ exchange }) => exchange.number !== shown.exchangeNumber);
  const movesOn = isPassed || isOtherVans;
  useEffect(() => {
    if (movesOn && (!tap || tap.step === 'settled')) return clock.after(LINGER_MS, () => setShown(opening()));
  }, [movesOn, shown, tap, clock, opening]);

  // A phone that slept with the recorder open wakes as if it had just been opened.
  useEffect(() => {
    let leftAt = Infinity;
    return foreground.subscribe((isForeground) => {
      if (isForeground && clock.now() - leftAt > SLEPT_MS) setShown(opening());
      leftAt = isForeground ? Infinity : clock.now();
    });
  }, [foreground, clock, opening]);

  const stepAt = (exchangeNumber: number) =>
    missingBefore(store.getState().team, exchangeNumber).length > 0 ? 'askToEstimate' : 'undoable';

  return {
    ...shown,
    tap,
    show: (exchangeNumber: number) => setShown(chosen(exchangeNumber)),

    async record() {
      const at = clock.now();
      if (Math.abs(at - lastPressAt.current) < DOUBLE_TAP_MS) return;
      lastPressAt.current = at;
      const { exchangeNumber } = shown;
      const saved = await save([recordPatch(team, exchangeNumber, at, 'tap')]);
      if (!saved || !saved.change) return void (lastPressAt.current = -Infinity);
      haptics.success();
      setTap({
        recordId: rowId(saved.change),
        exchangeNumber,
        at,
        doubt: doubtAboutTap(team, exchangeNumber, at),
        step: stepAt(exchangeNumber),
      });
    },

    async undo() {
      if (!tap || !(await save([deleteRecordPatch(tap.recordId, tap.at)]))) return;
      setTap(null);
      // The five seconds may have run out during the save, and moved the recorder on.
      setShown(shown);
    },

    goTo: (step: Tap['step']) => setTap((current) => current && { ...current, step }),

    async estimate() {
      const saved = tap && (await save(buildEstimatePatches(team, tap.exchangeNumber)));
      if (saved) setTap({ ...tap, step: 'undoable' });
    },

    async move(exchangeNumber: number) {
      if (!tap) return;
      const patches = [moveRecordPatch(team, tap.recordId, exchangeNumber, tap.at)];
      if (exchangeNumber !== tap.exchangeNumber && !(await save(patches))) return;
      setTap({ ...tap, exchangeNumber, doubt: null, step: stepAt(exchangeNumber) });
      setShown(chosen(exchangeNumber));
    },
  };
}

export type Recorder = ReturnType<typeof useRecorder>;
