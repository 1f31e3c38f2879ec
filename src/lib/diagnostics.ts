// A bounded log of technical events, which a user can share to have a problem diagnosed. It must hold no personal
// data, so callers pass only numbers, flags and identifiers from the source code, and an error's message is not kept.
import { createSignal } from './signal';

export const MAX_DIAGNOSTIC_LINES = 1000;
const MAX_CAUSE_DEPTH = 3;
const ERROR_PROPERTIES = ['name', 'code', 'errorCode', 'status', 'androidErrorCode', 'iosErrorCode'];
/** Excludes sentences, addresses, keys and tokens. */
const IDENTIFIER = /^[\w-]{1,40}$/;

type DiagnosticValue = string | number | boolean | null | undefined;
type DiagnosticValues = Record<string, DiagnosticValue>;

export type Diagnostics = ReturnType<typeof createDiagnostics>;

const formatValue = (value: DiagnosticValue): string =>
  typeof value === 'string' && !IDENTIFIER.test(value) ? '[redacted]' : String(value);

/** The name and codes of `error` and of its causes. */
function describeError(error: unknown, depth = 0): string[] {
  if (typeof error !== 'object' || error === null || depth === MAX_CAUSE_DEPTH) return [];
  const codes = ERROR_PROPERTIES.map((property): unknown => Reflect.get(error, property))
    .filter((value) => typeof value === 'string' || typeof value === 'number')
    .map(formatValue);
  return [codes.join('/'), ...describeError(Reflect.get(error, 'cause'), depth + 1)];
}

export function createDiagnostics(clock: { now(): number }) {
  let lines: string[] = [];
  const updates = createSignal<void>();

  function appendLine(event: string, values: DiagnosticValues, errorChain: string[] = []): void {
    const fields = Object.entries(values).map(([key, value]) => `${key}=${formatValue(value)}`);
    if (errorChain.length > 0) fields.push(`error=${errorChain.join('<')}`);
    lines.push([new Date(clock.now()).toJSON(), event, ...fields].join(' '));
    if (lines.length > MAX_DIAGNOSTIC_LINES) lines.shift();
    updates.emit();
  }

  return {
    /** `event` is `area.name`, such as `link.closed`. */
    logEvent: (event: string, values: DiagnosticValues = {}): void => appendLine(event, values),
    logError: (event: string, error: unknown, values: DiagnosticValues = {}): void =>
      appendLine(event, values, describeError(error)),
    /** Oldest first. */
    getLines: (): readonly string[] => lines,
    /** Inserts the lines of earlier runs before those of this one. */
    prependLines(earlierLines: readonly string[]): void {
      lines = [...earlierLines, ...lines].slice(-MAX_DIAGNOSTIC_LINES);
    },
    subscribe: updates.subscribe,
  };
}
