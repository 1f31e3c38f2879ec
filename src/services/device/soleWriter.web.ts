// Two tabs would sign different changes with one sequence number, so a second tab waits for the first to close.
const LOCK = 'legwork.writer';
const PATIENCE_MS = 400;

export function becomeSoleWriter(onMustWait: () => void): Promise<void> {
  const timer = setTimeout(onMustWait, PATIENCE_MS);
  return new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK, () => {
      resolve();
      return new Promise(() => {});
    });
  }).finally(() => clearTimeout(timer));
}
