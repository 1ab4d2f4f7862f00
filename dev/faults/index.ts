import { matchRoute, type Route } from './route-pattern';

export type { Route } from './route-pattern';

export type Fault =
  /** Waits, then sends the request. */
  | { type: 'delay'; delayMs: number }
  /** The request never reaches the server. */
  | { type: 'dropRequest' }
  /** The server handles the request, and the response never arrives. */
  | { type: 'loseResponse' }
  /** Answers with an API error, without reaching the server. */
  | { type: 'refuse'; status: number; code?: string }
  /** Answers 200 with an HTML page, without reaching the server. */
  | { type: 'captivePortal' };

type Rule = { fault: Fault; remainingCount: number };

function createNetworkError(): Error {
  return new TypeError('Network request failed');
}

function waitFor(delayMs: number, signal: AbortSignal | null | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new Error('The request was aborted'));
    });
  });
}

export async function applyFault(
  fault: Fault | undefined,
  sendRequest: () => Promise<Response>,
  signal?: AbortSignal | null,
): Promise<Response> {
  switch (fault?.type) {
    case undefined:
      return sendRequest();
    case 'delay':
      await waitFor(fault.delayMs, signal);
      return sendRequest();
    case 'dropRequest':
      throw createNetworkError();
    case 'loseResponse':
      await sendRequest();
      throw createNetworkError();
    case 'refuse':
      return new Response(
        JSON.stringify({ code: fault.code ?? 'refused', message: 'Refused by fault injection' }),
        { status: fault.status, headers: { 'Content-Type': 'application/json' } },
      );
    case 'captivePortal':
      return new Response('<html><body>Log in to use this network</body></html>', {
        headers: { 'Content-Type': 'text/html' },
      });
  }
}

/** Wraps a `fetch`, so it works with either server. `basePath` is the path of the API's URL. */
export function createFaultInjector(sendRequest: typeof fetch, basePath = '') {
  const rules = new Map<Route | '*', Rule>();
  const requests: { method: string; url: string }[] = [];

  function takeFault(request: (typeof requests)[number]): Fault | undefined {
    for (const [route, rule] of rules) {
      if (rule.remainingCount === 0) continue;
      if (route !== '*' && !matchRoute(route, request, basePath)) continue;
      rule.remainingCount -= 1;
      return rule.fault;
    }
    return undefined;
  }

  const fetchWithFaults: typeof fetch = (input, init) => {
    const request =
      input instanceof Request
        ? { method: input.method, url: input.url }
        : { method: init?.method ?? 'GET', url: String(input) };
    requests.push(request);
    return applyFault(takeFault(request), () => sendRequest(input, init), init?.signal);
  };

  return {
    fetch: fetchWithFaults,

    /** Applies `fault` to the next `count` requests for `route`, or for any route with `*`. */
    setFault(route: Route | '*', fault: Fault, count = Infinity) {
      rules.set(route, { fault, remainingCount: count });
    },

    clearFaults: () => rules.clear(),

    /** Counts the attempts, whether or not they reached the server. */
    countRequests: (route: Route) =>
      requests.filter((request) => matchRoute(route, request, basePath)).length,
  };
}

export type FaultInjector = ReturnType<typeof createFaultInjector>;
