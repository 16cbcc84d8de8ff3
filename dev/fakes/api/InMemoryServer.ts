import type { ErrorCode } from '../../../src/api/errors';
import type { paths } from '../../../src/api/schema';
import type { EventListeners, ServerTransport } from '../../../src/api/transport';
import type { Page, ServerEvent } from '../../../src/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [Path in keyof paths]: paths[Path][M] extends { responses: unknown } ? Path : never;
}[keyof paths];

type JsonContent<Message> = Message extends { content: { 'application/json': infer Json } }
  ? Json
  : void;

type SuccessBody<Responses> = JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>;

type RouteHandler<Operation> = Operation extends {
  parameters: { path?: infer PathParams; query?: infer Query };
  requestBody?: infer Body;
  responses: infer Responses;
}
  ? (input: {
      path: NonNullable<PathParams>;
      query: { [Name in keyof NonNullable<Query>]: string };
      body: JsonContent<NonNullable<Body>>;
    }) => SuccessBody<Responses> | Response | Promise<SuccessBody<Responses> | Response>
  : never;

export interface RecordedRequest {
  path: Record<string, string>;
  query: Record<string, string>;
  body: unknown;
}

interface Route {
  method: Method;
  template: string;
  handler: (request: RecordedRequest) => unknown;
}

export function buildErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: code }, { status });
}

export function buildPage<Item>(items: Item[]): Required<Page<Item>> {
  return { items, nextCursor: null };
}

/** Returns the path parameters when `pathname` matches `template`, otherwise null. */
function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

/** Routes the app's requests to handlers that are typed by the generated schema. */
export class InMemoryServer implements ServerTransport {
  readonly url = 'http://localhost';
  /** While false, every request fails as it does without a network. */
  isReachable = true;
  private readonly routes: Route[] = [];
  private readonly requests: { route: Route; request: RecordedRequest }[] = [];
  private readonly connections = new Set<EventListeners>();

  /** Registers a handler, which replaces an earlier one for the same route. */
  handle<M extends Method, Path extends PathWith<M>>(
    method: M,
    template: Path,
    handler: RouteHandler<paths[Path][M]>,
  ) {
    this.routes.unshift({ method, template, handler: handler as Route['handler'] });
  }

  /** Makes a route answer with an error from now on. */
  rejectRoute<M extends Method>(method: M, template: PathWith<M>, status: number, code: ErrorCode) {
    this.routes.unshift({ method, template, handler: () => buildErrorResponse(status, code) });
  }

  /** Returns the requests that a route has received, oldest first. */
  getRequests<M extends Method>(method: M, template: PathWith<M>): RecordedRequest[] {
    return this.requests
      .filter(({ route }) => route.method === method && route.template === template)
      .map(({ request }) => request);
  }

  emitEvent(event: ServerEvent) {
    this.connections.forEach((listeners) => listeners.onEvent(event));
  }

  connectEvents(_token: string, listeners: EventListeners) {
    this.connections.add(listeners);
    return () => void this.connections.delete(listeners);
  }

  async fetch(httpRequest: Request): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(httpRequest.url);
    const pathname = decodeURIComponent(url.pathname);
    const route = this.findRoute(httpRequest.method.toLowerCase(), pathname);
    if (!route) {
      return buildErrorResponse(404, 'not_found');
    }

    const isJson = httpRequest.headers.get('Content-Type') === 'application/json';
    const request = {
      path: matchPath(route.template, pathname) ?? {},
      query: Object.fromEntries(url.searchParams),
      body: isJson ? await httpRequest.json() : undefined,
    };
    this.requests.push({ route, request });

    const result = await route.handler(request);
    if (result instanceof Response) {
      return result;
    }
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  /** A literal path wins over a template with parameters. */
  private findRoute(method: string, pathname: string): Route | undefined {
    const routes = this.routes.filter((route) => route.method === method);
    return (
      routes.find(({ template }) => template === pathname) ??
      routes.find(({ template }) => matchPath(template, pathname))
    );
  }
}
