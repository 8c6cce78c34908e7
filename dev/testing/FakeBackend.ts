import type {AxiosAdapter} from 'axios';

import type {Network} from '../../src/device/DeviceServices';
import type {ErrorResponse} from '../../src/services/generatedApi';
import {FakeSocket} from './FakeSocket';

/** A method and a path, where `:id` matches one segment: 'PUT /visits/:id'. */
export type RoutePattern = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface FakeRequest {
  /** The path segment that matched `:id`. */
  id: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  token: string | undefined;
}

export interface FakeResponse {
  status: number;
  data?: unknown;
}

export type RouteHandler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

export function createJsonResponse(data: object): FakeResponse {
  return {status: 200, data};
}

export function createPageResponse(results: object[], next: string | null = null): FakeResponse {
  return createJsonResponse({results, next});
}

export function createErrorResponse(
  status: number,
  code: string,
  attr: string | null = null,
): FakeResponse {
  const data: ErrorResponse = {type: 'client_error', errors: [{code, detail: code, attr}]};
  return {status, data};
}

/** A route table that answers in place of the server, as the app's axios adapter. */
export class FakeBackend {
  /** Every socket that the app has opened, oldest first. */
  readonly sockets: FakeSocket[] = [];
  private readonly handlers = new Map<RoutePattern, RouteHandler>();
  private readonly requests = new Map<RoutePattern, FakeRequest[]>();
  private readonly revokedTokens = new Set<string | undefined>();

  /** Adds a route or replaces its handler. A handler that throws is a lost connection. */
  setRoute(pattern: RoutePattern, handler: RouteHandler): void {
    this.handlers.set(pattern, handler);
  }

  /** Lets `interceptor` answer a route, with or without its handler. Returns the undo function. */
  interceptRoute(
    pattern: RoutePattern,
    interceptor: (request: FakeRequest, handler: RouteHandler) => ReturnType<RouteHandler>,
  ): () => void {
    const handler = this.handlers.get(pattern);
    if (!handler) {
      throw new Error(`pattern = ${pattern} has no handler to intercept`);
    }
    this.setRoute(pattern, request => interceptor(request, handler));
    return () => this.setRoute(pattern, handler);
  }

  /** Handles the route's next request at once, but answers only when the result is called. */
  delayNextResponse(pattern: RoutePattern): () => void {
    const {promise, resolve} = Promise.withResolvers<void>();
    const restoreRoute = this.interceptRoute(pattern, async (request, handler) => {
      restoreRoute();
      const response = await handler(request);
      await promise;
      return response;
    });
    return resolve;
  }

  /** Every later request with `token` gets a 401. */
  revokeToken(token: string): void {
    this.revokedTokens.add(token);
  }

  getRequests(pattern: RoutePattern): FakeRequest[] {
    return this.requests.get(pattern) ?? [];
  }

  readonly openSocket: Network['openSocket'] = (url, handlers) => {
    const socket = new FakeSocket(url, handlers);
    this.sockets.push(socket);
    return socket;
  };

  readonly httpAdapter: AxiosAdapter = async config => {
    const response = await this.handleRequest(`${config.method?.toUpperCase()} ${config.url}`, {
      params: config.params ?? {},
      body:
        typeof config.data === 'string'
          ? JSON.parse(config.data)
          : Object.fromEntries(config.data ?? []),
      token: config.headers.Authorization?.toString().replace('Bearer ', ''),
    });
    return {data: '', ...response, statusText: '', headers: {}, config};
  };

  private async handleRequest(
    requestLine: string,
    fields: Omit<FakeRequest, 'id'>,
  ): Promise<FakeResponse> {
    if (this.revokedTokens.has(fields.token)) {
      return createErrorResponse(401, 'authentication_failed');
    }
    for (const [pattern, handler] of this.handlers) {
      const match = new RegExp(`^${pattern.replaceAll(':id', '([^/]+)')}$`).exec(requestLine);
      if (match) {
        const request = {...fields, id: match[1] ?? ''};
        this.requests.set(pattern, [...this.getRequests(pattern), request]);
        return handler(request);
      }
    }
    return createErrorResponse(404, 'not_found');
  }
}
