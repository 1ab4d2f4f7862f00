export type Task = {
  key: string;
  /** Resolves to the delay before the task may run again. Never rejects. */
  run(signal: AbortSignal): Promise<number>;
};

/**
 * Runs one task at a time. `listTasks` returns the work that remains, most urgent first. Every due
 * task gets a turn before any gets a second, so one that keeps failing cannot starve the others.
 */
export function createScheduler(listTasks: () => Task[]) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const keysInRound = new Set<string>();
  let running: { key: string; controller: AbortController; isReleased: boolean } | undefined;
  let loop: Promise<void> | undefined;
  let isActive = false;

  function clearDelay(key: string) {
    clearTimeout(timers.get(key));
    timers.delete(key);
  }

  /** Keeps a task from running for `delayMs`, unless it is already waiting. */
  function delayTask(key: string, delayMs: number) {
    if (!isActive || timers.has(key)) return;
    const timer = setTimeout(() => {
      timers.delete(key);
      void runDueTasks();
    }, delayMs);
    timers.set(key, timer);
  }

  function getNextTask(): Task | undefined {
    if (!isActive) return undefined;
    const dueTasks = listTasks().filter(({ key }) => !timers.has(key));
    if (dueTasks.every(({ key }) => keysInRound.has(key))) keysInRound.clear();
    return dueTasks.find(({ key }) => !keysInRound.has(key));
  }

  async function runTask(task: Task) {
    keysInRound.add(task.key);
    running = { key: task.key, controller: new AbortController(), isReleased: false };
    const delayMs = await task.run(running.controller.signal);
    if (delayMs > 0 && !running.isReleased) delayTask(task.key, delayMs);
    running = undefined;
  }

  async function runLoop() {
    // Yielding first lets the caller assign `loop` before this function can clear it.
    await Promise.resolve();
    for (let task = getNextTask(); task; task = getNextTask()) await runTask(task);
    loop = undefined;
  }

  /** Resolves when no task is due. */
  function runDueTasks(): Promise<void> {
    return (loop ??= runLoop());
  }

  /** Makes a task due. One that is running now will be due when it ends. */
  function releaseTask(key: string) {
    clearDelay(key);
    keysInRound.delete(key);
    if (running?.key === key) running.isReleased = true;
  }

  function releaseAllTasks() {
    [...timers.keys(), ...keysInRound].forEach(releaseTask);
    if (running) running.isReleased = true;
  }

  const abortRunningTask = () => running?.controller.abort();

  return {
    delayTask,
    releaseTask,
    releaseAllTasks,
    abortRunningTask,
    runDueTasks,

    start() {
      isActive = true;
    },

    async stop() {
      isActive = false;
      releaseAllTasks();
      abortRunningTask();
      await loop;
    },
  };
}
