import { useState } from 'react';

/** Wraps slow work, and says while it runs. */
export function useBusy(work: () => Promise<unknown>): [isBusy: boolean, run: () => Promise<unknown>] {
  const [isBusy, setIsBusy] = useState(false);
  function run() {
    setIsBusy(true);
    return work().finally(() => setIsBusy(false));
  }
  return [isBusy, run];
}
