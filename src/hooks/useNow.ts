import { useEffect, useState } from 'react';
import { useStores } from './useStores';

/** The time, fresh on each multiple of `everyMs` and on coming to the front. Use it in the smallest component. */
export function useNow(everyMs: number): number {
  const { clock, foreground } = useStores();
  const [now, setNow] = useState(clock.now);
  useEffect(() => {
    const wait = () => clock.after(everyMs - (clock.now() % everyMs), tick);
    let cancel = wait();
    function tick() {
      cancel();
      cancel = wait();
      setNow(clock.now());
    }
    const unsubscribe = foreground.subscribe(tick);
    return () => {
      cancel();
      unsubscribe();
    };
  }, [clock, foreground, everyMs]);
  return now;
}
