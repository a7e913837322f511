export interface SerialQueue {
  /** Starts `task` once all earlier tasks have settled. */
  runTask<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return {
    runTask(task) {
      const result = lastTask.then(task);
      lastTask = Promise.allSettled([result]);
      return result;
    },
  };
}
