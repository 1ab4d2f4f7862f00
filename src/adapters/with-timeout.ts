/** For native calls that may never settle. The call itself is not cancelled. */
export function withTimeout<Result>(
  promise: Promise<Result>,
  operationName: string,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`${operationName} timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
