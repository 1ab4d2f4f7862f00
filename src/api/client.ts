import createClient, { type Client } from 'openapi-fetch';
import type { AppConfig, Services } from '@/services';
import type { paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

export type ApiClientOptions = {
  services: Pick<Services, 'config' | 'fetch'>;
  getToken?(): string | undefined;
  /** Receives the token that the server answered with 401. */
  onUnauthorized?(token: string): void;
  /** Called on each response, whatever its status. */
  onResponse?(): void;
  timeoutMs?: number;
};

/** No answer came from the API: a network error, a timeout, or a page from a portal or proxy. */
export class ServerUnreachableError extends Error {
  override name = 'ServerUnreachableError';
}

export function assertSecureUrl(name: string, url: string, config: AppConfig): void {
  if (!config.allowsHttpUrls && !url.startsWith('https://')) {
    throw new Error(`${name} must start with https://, but is "${url}"`);
  }
}

export function createAuthHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Reads the whole body, so that the timeout also covers a response that stalls. */
async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  const contentType = headers.get('Content-Type') ?? '';
  if (contentType.includes('text/html')) throw new Error(`Received HTML with status ${status}`);
  if (status === 204 || status === 304) return response;
  // React Native's Response decodes an ArrayBuffer as Latin-1, so text must stay a string.
  const isBinary = contentType.includes('application/pdf');
  const body = isBinary ? await response.arrayBuffer() : await response.text();
  return new Response(body, { status, headers });
}

/** Its calls resolve to `{data}` or `{error}`, or reject with a ServerUnreachableError. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { services, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const { config, fetch: sendRequest } = services;
  assertSecureUrl('apiUrl', config.apiUrl, config);

  async function fetchWithTimeout(request: Request): Promise<Response> {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    request.signal.addEventListener('abort', abortRequest);
    if (request.signal.aborted) abortRequest();
    try {
      return await bufferResponse(await sendRequest(request, { signal: controller.signal }));
    } catch (cause) {
      throw new ServerUnreachableError(`No API response to a ${request.method} request`, { cause });
    } finally {
      clearTimeout(timer);
      request.signal.removeEventListener('abort', abortRequest);
    }
  }

  return createClient<paths>({
    baseUrl: config.apiUrl,
    credentials: 'omit',
    async fetch(request) {
      const token = options.getToken?.();
      for (const [name, value] of Object.entries(createAuthHeaders(token))) {
        request.headers.set(name, value);
      }
      const response = await fetchWithTimeout(request);
      options.onResponse?.();
      if (response.status === 401 && token) options.onUnauthorized?.(token);
      return response;
    },
  });
}
