import { setImmediate as microtasksDone } from 'node:timers/promises';

export interface Task {
  at: number;
  run: () => unknown;
}

/**
 * The phone's clock, and one queue for timers, events and native work. Time passes only when a test
 * lets it, and tasks run one by one, so a journey takes the same course on any machine.
 */
export class EventLoop {
  private tasks: Task[] = [];

  constructor(public now: number) {}

  post(run: Task['run'], delay = 0): Task {
    const task = { at: this.now + delay, run };
    this.tasks.splice(this.tasks.findLastIndex(({ at }) => at <= task.at) + 1, 0, task);
    return task;
  }

  cancel(task: Task | undefined): void {
    this.tasks = this.tasks.filter((other) => other !== task);
  }

  clear(): void {
    this.tasks = [];
  }

  /** Lets time pass. It stops early, between two tasks, once `isDone` holds. */
  async advance(milliseconds: number, isDone = () => false): Promise<void> {
    const end = this.now + milliseconds;
    await microtasksDone();
    while (!isDone()) {
      const [task] = this.tasks;
      if (!task || task.at > end) return void (this.now = end);
      this.tasks.shift();
      this.now = Math.max(this.now, task.at);
      await task.run();
      await microtasksDone();
    }
  }
}
