// The recorder's state: the exchange on show, the tap that can still be undone, and any question about it.
import { useCallback, useEffect, useRef, useState } from 'react';
import { rowId } from '@shared/ids';
import { deleteRecordPatch, missingBefore, moveRecordPatch, recordPatch } from '@/domain/handoffs';
import { realHandoff } from '@/domain/race';
import { useStores } from '@/hooks/useStores';
import { useSave, useTeam } from '@/hooks/useTeam';
import { projectTeam } from '@/projection';
import { estimatePatches, questionAfterTap, recorderOpening, type TapQuestion } from '@/projection/recording';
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
  estimateIds: string[];
  question: TapQuestion | null;
}

export function useRecorder(openAt: number | undefined) {
  const { clock, foreground, team: store } = useStores();
  const team = useTeam();
  const save = useSave();
  const opening = useCallback(
    () => recorderOpening(store.getState().team, store.getState().me.van, clock.now()),
    [store, clock],
  );
  const chosen = (exchangeNumber: number) => ({ exchangeNumber, passedOver: null });
  const [shown, setShown] = useState(() => (openAt === undefined ? opening() : chosen(openAt)));
  const [tap, setTap] = useState<Tap | null>(null);
  const lastPressAt = useRef(-Infinity);

  useEffect(() => {
    if (!tap || tap.question) return;
    return clock.after(UNDO_MS, () => {
      setTap(null);
      setShown((current) => (current.exchangeNumber === tap.exchangeNumber ? opening() : current));
    });
  }, [tap, clock, opening]);

  // Left alone on an exchange that the race has passed, the recorder goes to the one that is due.
  const isPassed =
    !!realHandoff(team, shown.exchangeNumber) || projectTeam(team).reached > shown.exchangeNumber;
  useEffect(() => {
    if (isPassed && !tap) return clock.after(LINGER_MS, () => setShown(opening()));
  }, [isPassed, shown, tap, clock, opening]);

  // A phone that slept with the recorder open wakes as if it had just been opened.
  useEffect(() => {
    let leftAt = Infinity;
    return foreground.subscribe((isInFront) => {
      if (isInFront && clock.now() - leftAt > SLEPT_MS) setShown(opening());
      leftAt = isInFront ? Infinity : clock.now();
    });
  }, [foreground, clock, opening]);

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
        estimateIds: [],
        question: questionAfterTap(team, exchangeNumber, at),
      });
    },

    async undo() {
      if (tap && (await save([tap.recordId, ...tap.estimateIds].map((id) => deleteRecordPatch(id)))))
        setTap(null);
    },

    keep: () => setTap((current) => current && { ...current, question: null }),

    async estimate() {
      const saved = tap && (await save(estimatePatches(team, tap.exchangeNumber)));
      if (saved)
        setTap({ ...tap, question: null, estimateIds: saved.change?.patches.map(({ id }) => id) ?? [] });
    },

    async move(exchangeNumber: number) {
      if (!tap || exchangeNumber === tap.exchangeNumber) return;
      if (!(await save([moveRecordPatch(team, tap.recordId, exchangeNumber)]))) return;
      const missing = missingBefore(store.getState().team, exchangeNumber);
      setTap({ ...tap, exchangeNumber, question: missing.length > 0 ? { ask: 'estimate', missing } : null });
      setShown(chosen(exchangeNumber));
    },
  };
}

export type Recorder = ReturnType<typeof useRecorder>;
