import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test } from 'vitest';
import { createHttpApi } from './httpApi';

async function apiAnswering(handler, timeout?: number) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpApi(`http://127.0.0.1:${server.address().port}/`, timeout);
}

test('sends the token, and keeps parameters inside their place in the address', async () => {
  const api = await apiAnswering(({ url, headers }, reply) =>
    reply.end(JSON.stringify([url, headers.authorization])),
  );
  const page = { params: { surah: 2, ayah: 255 }, query: { before: 9 } };
  expect(await api.call('listMistakes', page, 'secret')).toEqual([
    '/mistakes/2/255?before=9',
    'Bearer secret',
  ]);
  expect(await api.call('getGroup', { params: { groupId: '../me?x' } })).toEqual([
    '/groups/..%2Fme%3Fx',
    null,
  ]);
});

test.each([
  [409, '{"code":"already_nudged","message":""}', 'already_nudged'],
  [200, '<html>Sign in to our Wi-Fi</html>', 'offline'],
  [401, '{"error":"from a proxy"}', 'offline'],
  [502, 'null', 'offline'],
])('a %i reply of %s fails as %s', async (status, body, code) => {
  const api = await apiAnswering((_, reply) => reply.writeHead(status).end(body));
  await expect(api.call('getProfile', {})).rejects.toMatchObject({ code });
});

test.each([
  ['never comes', () => undefined],
  ['stops half-way', (_, reply) => reply.write('{"id":')],
])('a reply that %s times out', async (_, handler) => {
  const api = await apiAnswering(handler, 50);
  await expect(api.call('getProfile', {})).rejects.toMatchObject({ code: 'offline' });
});
