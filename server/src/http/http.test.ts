import { ENDPOINTS, SYNC_LIMITS } from '@ayah-grove/core/endpoints';
import { describe, expect, test } from 'vitest';
import { times } from '../../test/client';
import { ROUTE_NAMES, sendRaw } from '../../test/requests';
import { serverForTests } from '../../test/serverForTests';

const server = await serverForTests({}, { corsOrigins: ['https://app.example.com'] });
const { token } = await server.enrol();
const PUBLIC = ['requestCode', 'signIn'];

test.each(ROUTE_NAMES.filter(name => !PUBLIC.includes(name)))(
  '%s refuses a caller without a live token, before reading the request',
  async name => {
    const [{ token_hash: storedHash }] = await server.rows('table tokens');
    for (const guess of [undefined, '', token.slice(1), storedHash]) {
      const reply = await sendRaw(server, name, { token: guess, body: '{not json' });
      expect(reply).toMatchObject({ status: 401, body: { code: 'unauthorised' } });
    }
  },
);

describe('a body', () => {
  const empties = JSON.stringify(times(300_000, () => ({})));
  const syncOf = (sessions: string, marks = '[]') =>
    `{"timezone":"UTC","cursor":0,"plans":[],"marks":${marks},"sessions":${sessions}}`;

  test.each([
    ['over 64 KB', 'createGroup', JSON.stringify({ name: 'a'.repeat(65_536) }), 413, 'too large'],
    ['over the limit for sync', 'sync', ' '.repeat(SYNC_LIMITS.bytes + 1), 413, 'too large'],
    ['of a million values', 'sync', `[${'0,'.repeat(1e6)}0]`, 413, 'too large'],
    ['a million levels deep', 'sync', '['.repeat(1e6) + ']'.repeat(1e6), 400, 'nested too deeply'],
    ['with 300,000 bad marks', 'sync', syncOf('[]', empties), 400, '<=50 items (body/marks)'],
    ['that is cut short', 'createGroup', '{"name":', 400, 'not valid JSON'],
    ['that sets a prototype', 'updateProfile', '{"__proto__":{"a":1}}', 400, 'not valid JSON'],
  ])('%s is refused', async (_, name, body, status, cause) => {
    expect(await sendRaw(server, name, { token, body })).toMatchObject({
      status,
      body: { message: expect.stringContaining(cause) },
    });
  });

  test('with 300,000 bad answers has that session rejected', async () => {
    const reply = await sendRaw(server, 'sync', {
      token,
      body: syncOf(`[{"answers":${empties}}]`),
    });
    expect(reply.body.results).toMatchObject([{ status: 'rejected' }]);
  });

  test('may hold brackets and quotes inside its text', async () => {
    const name = `\\"${'['.repeat(30)}\\`;
    const reply = await sendRaw(server, 'createGroup', { token, body: JSON.stringify({ name }) });
    expect(reply.body.name).toBe(name);
  });

  test('must be sent as JSON, which a form on another site cannot do', async () => {
    const request = {
      body: '{"email":"a@example.com"}',
      headers: { 'content-type': 'text/plain' },
    };
    expect((await sendRaw(server, 'requestCode', request)).body.code).toBe('invalid_request');
  });
});

test.each([
  ['/nowhere', 'not_found'],
  ['/groups/%zz', 'invalid_request'],
])('%s is refused in the usual shape', async (url, code) => {
  expect((await server.app.inject(url)).json()).toEqual({ code, message: expect.any(String) });
});

test('replies are not to be cached or sniffed', async () => {
  expect((await sendRaw(server, 'getProfile', { token })).headers).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
});

test('only a listed web origin may call, by any method', async () => {
  const preflight = async (origin: string) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    return (await server.app.inject({ method: 'OPTIONS', url: '/me', headers })).headers;
  };
  expect(await preflight('https://app.example.com')).toMatchObject({
    'access-control-allow-origin': 'https://app.example.com',
    'access-control-allow-methods': 'GET, POST, PATCH, DELETE',
  });
  expect(await preflight('https://example.org')).not.toHaveProperty('access-control-allow-origin');
});

test('the OpenAPI description holds every route of the contract', async () => {
  const { paths, components } = (await server.app.inject('/openapi.json')).json();
  for (const name of ROUTE_NAMES) {
    const { method, url } = ENDPOINTS[name];
    expect(paths[url.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()]).toMatchObject({
      operationId: name,
      security: PUBLIC.includes(name) ? [] : [{ token: [] }],
      responses: { 200: { content: {} }, default: { content: {} } },
    });
  }
  expect(paths['/sync'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['timezone', 'cursor', 'sessions', 'marks', 'plans'],
    properties: { marks: { type: 'array', maxItems: SYNC_LIMITS.marks } },
  });
  expect(components.schemas.Session.properties.answers.maxItems).toBe(1000);
});
