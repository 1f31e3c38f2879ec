// A bounded log of technical events, which a user can share to have a problem diagnosed. It must hold no personal
// data, so callers pass only numbers, flags and identifiers from the source code, and an error's message is not kept.
import { createSignal } from './signal';

/** Each area has its own limit, so that frequent link events cannot evict the night's one alarm. */
export const MAX_LINES_PER_AREA = 300;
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

const parseTimestamp = (line: string): number => Date.parse(line.slice(0, line.indexOf(' ')));
const compareTimestamps = (a: string, b: string): number => parseTimestamp(a) - parseTimestamp(b);

/** The function and the position in the bundle at which `error` was thrown. A source map resolves the position. */
export function getThrowSite(error: unknown): DiagnosticValues {
  if (!(error instanceof Error)) return {};
  const frames = error.stack?.replace(error.message, '') ?? '';
  const [, at, line, column] = /^\s+at (\S+) .*:(\d+):(\d+)\)$/m.exec(frames) ?? [];
  return { at, line, column };
}

export function createDiagnostics(clock: { now(): number }) {
  const linesByArea = new Map<string, string[]>();
  const updates = createSignal<string>();
  const getAreaLines = (area: string): readonly string[] => linesByArea.get(area) ?? [];
  const setAreaLines = (area: string, lines: string[]) =>
    linesByArea.set(area, lines.slice(-MAX_LINES_PER_AREA));

  function appendLine(event: string, values: DiagnosticValues, errorChain: string[] = []): void {
    const fields = Object.entries(values).map(([key, value]) => `${key}=${formatValue(value)}`);
    if (errorChain.length > 0) fields.push(`error=${errorChain.join('<')}`);
    const [area = event] = event.split('.');
    setAreaLines(area, [...getAreaLines(area), [new Date(clock.now()).toJSON(), event, ...fields].join(' ')]);
    updates.emit(area);
  }

  return {
    /** `event` is `area.name`, such as `link.closed`. */
    logEvent: (event: string, values: DiagnosticValues = {}): void => appendLine(event, values),
    logError: (event: string, error: unknown, values: DiagnosticValues = {}): void =>
      appendLine(event, values, describeError(error)),
    /** Oldest first. */
    getLines: (): readonly string[] => [...linesByArea.values()].flat().sort(compareTimestamps),
    getAreaLines,
    /** Inserts the lines of earlier runs before those of this one. */
    prependLines(area: string, earlierLines: readonly string[]): void {
      setAreaLines(area, [...earlierLines, ...getAreaLines(area)]);
    },
    /** The listener gets the area of each new line. */
    subscribe: updates.subscribe,
  };
}
