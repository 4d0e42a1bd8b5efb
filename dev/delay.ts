/** Resolves after `delayMs`, or never for Infinity. Rejects when `signal` aborts, as fetch does. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = Number.isFinite(delayMs) ? setTimeout(resolve, delayMs) : undefined;
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The signal was aborted'));
    });
  });
}
