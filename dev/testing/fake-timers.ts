/** Turns fake timers on for a Node test file whose accounts keep syncing after each test. */
export function installFakeTimers(): void {
  // Reading a Response needs the real microtask queue.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });

  afterEach(async () => {
    // A sync that outlived the file would schedule its next poll on a real timer.
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();
  });
}
