import { type ErrorCode, errorStatuses } from '../_shared/api.ts';

/** Ends a request with one of the API's error codes. */
export class Refusal extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}

export const isErrorCode = (text: string): text is ErrorCode => Object.hasOwn(errorStatuses, text);
