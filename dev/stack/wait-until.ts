import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Polls `getValue` until it returns a truthy value. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | undefined> | Value | false | undefined,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

export function isUrlResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}
