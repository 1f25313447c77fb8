export type SaveSubject = 'project' | 'inventory' | 'settings';

export interface SaveTask {
  /** A task replaces a waiting or failed one with the same key. */
  key: string;
  subject: SaveSubject;
  write: () => Promise<void>;
}

export interface SaveQueue {
  enqueueTask: (task: SaveTask) => void;
  retryFailedTasks: () => void;
  /** Resolves when every task enqueued so far has succeeded or failed. */
  waitUntilIdle: () => Promise<void>;
}

/**
 * Runs writes one at a time, and keeps each failed one until it is retried or replaced.
 * `onSettled` receives the failed tasks after every write.
 */
export function createSaveQueue(onSettled: (failedTasks: SaveTask[]) => void): SaveQueue {
  const waitingTasks = new Map<string, SaveTask>();
  const failedTasks = new Map<string, SaveTask>();
  let lastRun = Promise.resolve();

  async function runTask(key: string): Promise<void> {
    const task = waitingTasks.get(key);
    if (!task) return;
    waitingTasks.delete(key);
    failedTasks.delete(key);
    try {
      await task.write();
    } catch {
      failedTasks.set(key, task);
    }
    onSettled([...failedTasks.values()]);
  }

  function enqueueTask(task: SaveTask): void {
    waitingTasks.set(task.key, task);
    lastRun = lastRun.then(() => runTask(task.key));
  }

  function retryFailedTasks(): void {
    for (const task of failedTasks.values()) {
      if (!waitingTasks.has(task.key)) enqueueTask(task);
    }
  }

  return { enqueueTask, retryFailedTasks, waitUntilIdle: () => lastRun };
}
