/** Runs asynchronous tasks one at a time, in the order of the calls. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();
  private waitingTask: Promise<void> | null = null;

  runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller receives the rejection through `result`.
    this.lastTask = result.catch(() => {});
    return result;
  }

  /** Like `runTask`, but calls that arrive before the task has started share that one run. */
  runCoalescedTask(task: () => Promise<void>): Promise<void> {
    this.waitingTask ??= this.runTask(() => {
      this.waitingTask = null;
      return task();
    });
    return this.waitingTask;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}
