import { afterAll, beforeEach } from 'vitest';
import { NOON, startTestServer, type TestServer } from './testServer';

/** One server for a file of tests, each of which finds its clock at `NOON`. */
export async function serverForTests(
  ...given: Parameters<typeof startTestServer>
): Promise<TestServer> {
  const server = await startTestServer(...given);
  beforeEach(() => {
    server.clock.now = NOON;
  });
  afterAll(server.stop);
  return server;
}
