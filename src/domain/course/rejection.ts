// Why an input cannot be imported. Readers throw an `ImportError`, and their entry points return its rejection.
import type { CellRow } from '@/lib/cells';

type InputCause =
  | 'unreadable'
  | 'emptyFile'
  | 'cancelled'
  | 'tooManyLegs'
  | 'damaged'
  | 'pdf'
  | 'oldWorkbook'
  | 'unknownFormat'
  | 'notGpx'
  | 'notMap'
  | 'noTrack'
  | 'onlyWaypoints'
  | 'onlyLink'
  | 'badPoint'
  | 'noLength'
  | 'noLegs'
  | 'severalLegs'
  | 'noCourse'
  | 'noLegNumbers'
  | 'garbled';

type RowCause =
  | 'noDistance'
  | 'notDistance'
  | 'tooShort'
  | 'tooLong'
  | 'totalFalls'
  | 'totalEndsEarly'
  | 'notClimb'
  | 'negativeGain'
  | 'tooHigh'
  | 'unclearMark'
  | 'notPoint'
  | 'notDrive'
  | 'notClosingTime'
  | 'notRaceDay'
  | 'longText'
  | 'extraCells'
  | 'noNumber'
  | 'repeatedNumber'
  | 'missingNumber'
  | 'unknownExchange';

export type Rejection =
  | { cause: InputCause }
  | { cause: 'tooLarge' | 'inflatesTooLarge'; limitMB: number }
  | { cause: 'routeTooLong' | 'cannotSplit'; distanceKm: number }
  | { cause: RowCause; row: number; value: string };

export class ImportError extends Error {
  constructor(
    readonly rejection: Rejection,
    options?: ErrorOptions,
  ) {
    super(`Import rejected: ${rejection.cause}`, options);
  }
}

/** `libraryError` is the parser's or file system's own error, which is kept for the diagnostics log. */
export function rejectInput(cause: InputCause, libraryError?: unknown): never {
  throw new ImportError({ cause }, { cause: libraryError });
}

export function rejectRow(cause: RowCause, row: CellRow, value: string | number = ''): never {
  throw new ImportError({ cause, row: row.number, value: String(value) });
}

/** Rethrows anything other than an `ImportError`. */
export function getRejection(error: unknown): Rejection {
  if (error instanceof ImportError) return error.rejection;
  throw error;
}
