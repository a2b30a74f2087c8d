import type { Refusal, ReplyOf, RequestOf } from '@ayah-grove/core/contract';
import { ENDPOINTS, REFUSALS, type RouteName } from '@ayah-grove/core/endpoints';
import { ApiError, type Api } from './api';

const TIMEOUT = 15_000;

interface RequestParts {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

function pathOf(name: RouteName, { params = {}, query = {} }: RequestParts): string {
  const path = ENDPOINTS[name].url.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String(params[key])),
  );
  const pairs = Object.entries(query).flatMap(([key, value]) =>
    value === undefined ? [] : [`${key}=${encodeURIComponent(value)}`],
  );
  return pairs.length === 0 ? path : `${path}?${pairs.join('&')}`;
}

export function createHttpApi(address: string, timeout: number = TIMEOUT): Api {
  const base = address.replace(/\/+$/, '');

  async function exchange(name: RouteName, request: RequestParts, token?: string) {
    const response = await fetch(base + pathOf(name, request), {
      method: ENDPOINTS[name].method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(request.body),
      signal: AbortSignal.timeout(timeout),
    });
    return { ok: response.ok, reply: (await response.json()) as unknown };
  }

  return {
    async call<Name extends RouteName>(name: Name, request: RequestOf<Name>, token?: string) {
      const { ok, reply } = await exchange(name, request as RequestParts, token).catch(
        (error: unknown) => {
          throw new ApiError('offline', String(error));
        },
      );
      if (ok) return reply as ReplyOf<Name>;
      // A proxy or a hotel's sign-in page can answer in the server's place.
      const { code, message = '' } = (reply ?? {}) as Partial<Refusal>;
      throw new ApiError(code !== undefined && code in REFUSALS ? code : 'offline', message);
    },
  };
}
