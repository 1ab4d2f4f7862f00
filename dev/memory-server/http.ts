import type { Route } from '../faults/route-pattern';

export type RouteContext = {
  request: Request;
  params: Record<string, string>;
  query: URLSearchParams;
};

/** Returns a Response, a JSON body for a 200, or undefined for a 204. */
export type RouteHandler = (context: RouteContext) => unknown;

export type Routes = Partial<Record<Route, RouteHandler>>;

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: object = {},
  ) {
    super(`${status} ${code}`);
  }
}

export function createJsonResponse(body: unknown, status = 200): Response {
  const headers = { 'Content-Type': 'application/json' };
  return new Response(JSON.stringify(body), { status, headers });
}

export function createPdfResponse(bytes: Uint8Array | undefined): Response {
  if (!bytes) throw new HttpError(404, 'not_found');
  return new Response(Uint8Array.from(bytes), { headers: { 'Content-Type': 'application/pdf' } });
}

/** Unlike `request.json()`, this returns objects of the caller's realm under Jest. */
export async function readJson<Body>(request: Request): Promise<Body> {
  return JSON.parse(await request.text());
}

export async function runHandler(handler: RouteHandler, context: RouteContext): Promise<Response> {
  try {
    const result = await handler(context);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : createJsonResponse(result);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { code, message, details, status } = error;
    return createJsonResponse({ code, message, ...details }, status);
  }
}
