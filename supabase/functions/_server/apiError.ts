import type { ErrorCode } from '../_shared/api.ts';

/** Ends a request with one of the API's error codes. */
export class ApiError extends Error {
  constructor(readonly code: ErrorCode) {
    super(code);
  }
}
