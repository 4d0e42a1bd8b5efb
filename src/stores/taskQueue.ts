/** Runs asynchronous tasks one at a time, in order. A failed task does not stop later ones. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
