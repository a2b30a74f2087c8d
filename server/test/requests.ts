import { ENDPOINTS, type RouteName } from '@ayah-grove/core/endpoints';
import type { TestServer } from './testServer';

export const ROUTE_NAMES = Object.keys(ENDPOINTS) as RouteName[];

interface RawRequest {
  token?: string;
  params?: Record<string, unknown>;
  query?: string;
  body?: string;
  headers?: Record<string, string>;
}

/** A request that the app's own client would never make. */
export async function sendRaw(server: TestServer, name: RouteName, request: RawRequest = {}) {
  const { token, params = {}, query = '', body, headers } = request;
  const { method, url } = ENDPOINTS[name];
  const reply = await server.app.inject({
    method,
    url: url.replace(/:(\w+)/g, (_, key) => encodeURIComponent(String(params[key] ?? 1))) + query,
    headers: {
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...headers,
    },
    body,
  });
  return { status: reply.statusCode, headers: reply.headers, body: reply.json() };
}
