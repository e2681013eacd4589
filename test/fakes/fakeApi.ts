import { configureApi } from '@/api/client';
import type { paths } from '@/api/schema';

type Method = 'get' | 'post' | 'put' | 'delete';
type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P] extends Record<M, object> ? P : never;
}[keyof paths];
type ResponseBody<Operation> = Operation extends {
  responses: { 200: { content: { 'application/json': infer Body } } };
}
  ? Body
  : undefined;

export interface FakeRequest {
  method: string;
  path: string;
  pathParameters: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

type Handler<Body> = (request: FakeRequest) => Body | Response | Promise<Body | Response>;

export function createErrorResponse(status: number, code: string): Response {
  return new Response(JSON.stringify({ code, message: code, parameter: null }), { status });
}

/** An in-memory API behind the real HTTP client. Handlers are typed from the OpenAPI schema. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  isOffline = false;
  private readonly routes: { method: Method; pattern: RegExp; handler: Handler<unknown> }[] = [];

  /** Answers `path` with `handler`. A later registration takes precedence. */
  on<M extends Method, P extends PathWith<M>>(
    method: M,
    path: P,
    handler: Handler<ResponseBody<paths[P][M]>>,
  ): this {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    // Literal paths come before those with parameters, as on the server.
    const index = path.includes('{')
      ? this.routes.findLastIndex((route) => !route.pattern.source.includes('(?<')) + 1
      : 0;
    this.routes.splice(index, 0, { method, pattern, handler });
    return this;
  }

  getRequests(path: string): FakeRequest[] {
    return this.requests.filter((request) => request.path === path);
  }

  /** Routes the app's HTTP client to this instance. */
  install(): this {
    configureApi({ baseUrl: 'https://api.test', fetch: (request) => this.respond(request) });
    return this;
  }

  private async respond(httpRequest: Request): Promise<Response> {
    if (this.isOffline) throw new TypeError('Network request failed');
    const url = new URL(httpRequest.url);
    const path = decodeURIComponent(url.pathname);
    const method = httpRequest.method.toLowerCase();
    const route = this.routes.find((route) => route.method === method && route.pattern.test(path));
    const text = await httpRequest.text();
    const request: FakeRequest = {
      method,
      path,
      pathParameters: { ...route?.pattern.exec(path)?.groups },
      query: url.searchParams,
      headers: httpRequest.headers,
      body: text ? JSON.parse(text) : undefined,
    };
    this.requests.push(request);

    if (!route) return createErrorResponse(404, 'not_found');
    const result = await route.handler(request);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }
}
