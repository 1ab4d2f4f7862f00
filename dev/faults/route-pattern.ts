import type { paths } from '@/api/schema.generated';

/** A method and an OpenAPI path, such as `PUT /shipments/{id}`. */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths}`;

/** Returns the path parameters if `request` is for `route`. `basePath` precedes every path. */
export function matchRoute(
  route: Route,
  request: { method: string; url: string },
  basePath = '',
): Record<string, string> | undefined {
  const [method, path = ''] = route.split(' ');
  if (method !== request.method) return undefined;
  const patternSegments = `${basePath}${path}`.split('/');
  const segments = new URL(request.url).pathname.split('/');
  if (segments.length !== patternSegments.length) return undefined;

  const params: Record<string, string> = {};
  for (const [index, patternSegment] of patternSegments.entries()) {
    const segment = segments[index] ?? '';
    if (patternSegment.startsWith('{')) params[patternSegment.slice(1, -1)] = segment;
    else if (patternSegment !== segment) return undefined;
  }
  return params;
}
