import { TimeoutError } from '../timeout';
import type { components } from './schema.gen';

export type ServerErrorCode = components['schemas']['ErrorCode'];
export type RequestErrorCode = ServerErrorCode | 'timeout' | 'network_error';

/** The server answered a request with an error. */
export class RequestError extends Error {
  constructor(readonly code: ServerErrorCode) {
    super(`The server returned the error code ${code}`);
  }
}

export function getRequestErrorCode(error: unknown): RequestErrorCode {
  if (error instanceof RequestError) return error.code;
  return error instanceof TimeoutError ? 'timeout' : 'network_error';
}
