// A runner's form: how their finished legs compare with what the formula gave.

const FORM_BOUNDS = { min: 0.85, max: 1.25 };

export interface Form {
  /** What the runner's later legs are multiplied by. */
  factor: number;
  /** The mean of actual over unadjusted time, before it is clamped. */
  meanRatio: number;
  legsCounted: number;
}

export const FRESH_FORM: Form = { factor: 1, meanRatio: 1, legsCounted: 0 };

/** The mean is clamped, not each ratio. */
export function formAfter(form: Form, ratio: number): Form {
  const legsCounted = form.legsCounted + 1;
  const meanRatio = (form.meanRatio * form.legsCounted + ratio) / legsCounted;
  return { factor: Math.min(FORM_BOUNDS.max, Math.max(FORM_BOUNDS.min, meanRatio)), meanRatio, legsCounted };
}
