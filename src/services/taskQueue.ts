/** Runs asynchronous tasks one at a time, in the order of submission. */
export interface TaskQueue {
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves when all tasks submitted so far have settled. */
  waitUntilIdle(): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = tail.then(task);
      // The caller receives the rejection through `result`; it must not stop later tasks.
      tail = result.catch(() => undefined);
      return result;
    },
    async waitUntilIdle() {
      await tail;
    },
  };
}
