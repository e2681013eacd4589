import createClient from 'openapi-fetch';

import { ApiError, NetworkError } from './errors';
import type { components, paths } from './schema';

export type Schemas = components['schemas'];

const READ_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 30_000;

export interface ApiConfiguration {
  baseUrl: string;
  fetch: (request: Request, init: { signal: AbortSignal }) => Promise<Response>;
  /** The session token, which is sent as a bearer header with every request. */
  getToken: () => string | null;
  /** Called with the token that the server answered with status 401. */
  onUnauthorized: (token: string) => void;
}

const configuration: ApiConfiguration = {
  baseUrl: '',
  fetch: (request, init) => fetch(request, init),
  getToken: () => null,
  onUnauthorized: () => {},
};

export function configureApi(changes: Partial<ApiConfiguration>): void {
  Object.assign(configuration, changes);
}

export function getApiBaseUrl(): string {
  return configuration.baseUrl.replace(/\/$/, '');
}

/** Sends `request` and buffers the body, so that the timeout also covers a stalled download. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timeout = setTimeout(abort, request.method === 'GET' ? READ_TIMEOUT_MS : WRITE_TIMEOUT_MS);
  request.signal.addEventListener('abort', abort);
  if (request.signal.aborted) abort();
  try {
    const response = await configuration.fetch(request, { signal: controller.signal });
    const { status, headers } = response;
    return new Response((await response.text()) || null, { status, headers });
  } catch (cause) {
    if (request.signal.aborted) throw cause;
    throw new NetworkError(`${request.method} request failed or timed out.`, { cause });
  } finally {
    clearTimeout(timeout);
    request.signal.removeEventListener('abort', abort);
  }
}

async function readError(response: Response): Promise<Error> {
  const body: Partial<Pick<ApiError, 'code' | 'message' | 'parameter'>> | null = await response
    .json()
    .catch(() => null);
  const message = body?.message ?? `Unexpected response with status ${response.status}.`;
  if (body?.code) return new ApiError(response.status, body.code, message, body.parameter);
  // A 5xx response without the API's error body comes from a gateway in front of it.
  if (response.status >= 500) return new NetworkError(message);
  return new ApiError(response.status, 'unknown', message);
}

async function sendRequest(request: Request): Promise<Response> {
  const token = configuration.getToken();
  if (token && !request.headers.has('Authorization')) {
    request.headers.set('Authorization', `Bearer ${token}`);
  }
  const response = await fetchWithTimeout(request);
  if (response.ok) return response;
  const sentToken = request.headers.get('Authorization')?.replace('Bearer ', '');
  if (response.status === 401 && sentToken) configuration.onUnauthorized(sentToken);
  throw await readError(response);
}

/** Resolves request paths against the base URL, which the entry point configures after import. */
class ApiRequest extends Request {
  constructor(path: RequestInfo | URL, init?: RequestInit) {
    super(`${getApiBaseUrl()}${path}`, init);
  }
}

/** The typed HTTP client. Every call rejects with an ApiError or a NetworkError on failure. */
export const api = createClient<paths>({ Request: ApiRequest, fetch: sendRequest });

/** Returns the body of a successful `api` call. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
