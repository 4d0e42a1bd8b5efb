/** Tracks one asynchronous operation at a time: starting another aborts the previous one. */
export class LatestOperation {
  private controller: AbortController | null = null;

  start(): AbortSignal {
    this.abort();
    this.controller = new AbortController();
    return this.controller.signal;
  }

  abort(): void {
    this.controller?.abort();
  }
}
