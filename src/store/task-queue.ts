/** Runs asynchronous tasks one at a time, in order. A failed task does not stop later ones. */
export class TaskQueue {
  private tail: Promise<unknown> = Promise.resolve();

  run<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = result.catch(() => undefined);
    return result;
  }

  /** Resolves when every task, including those queued in the meantime, has settled. */
  async waitUntilIdle(): Promise<void> {
    let awaitedTail;
    while (awaitedTail !== this.tail) {
      awaitedTail = this.tail;
      await awaitedTail;
    }
  }
}
