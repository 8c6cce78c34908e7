import {TaskQueue} from '../utils/TaskQueue';

/** A timeout of which at most one is pending. */
class Timer {
  private timeoutId: ReturnType<typeof setTimeout> | undefined;

  start(delayMs: number, callback: () => void): void {
    this.cancel();
    this.timeoutId = setTimeout(callback, delayMs);
  }

  cancel(): void {
    clearTimeout(this.timeoutId);
  }
}

/** The running and the pending background work of one store. */
export class Scheduler {
  readonly restoreQueue = new TaskQueue();
  readonly pullQueue = new TaskQueue();
  readonly uploadQueue = new TaskQueue();
  readonly pullTimer = new Timer();
  readonly uploadTimer = new Timer();
  readonly kitTimer = new Timer();
  readonly writeTimer = new Timer();
}
