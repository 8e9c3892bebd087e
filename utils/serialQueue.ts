type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs its tasks one at a time, in order. A failed task does not stop later ones. */
export function createSerialQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return (task) => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
