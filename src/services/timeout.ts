export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`The operation exceeded its timeout of ${timeoutMs} ms`);
  }
}

/**
 * Runs `operation` with a signal that aborts with `parentSignal` or after `timeoutMs`. The timeout
 * rejects with a `TimeoutError`, because the error of an aborted `expo/fetch` names no cause.
 */
export function runWithTimeout<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  parentSignal: AbortSignal,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new TimeoutError(timeoutMs));
      controller.abort();
    }, timeoutMs);
    void operation(AbortSignal.any([parentSignal, controller.signal]))
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
