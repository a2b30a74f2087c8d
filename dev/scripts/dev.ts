import { rootCause } from '../../server/src/http/logging';
import { seedFamily } from '../accounts/seed';
import { createDatabaseIfMissing, databaseUrl } from '../backend/database';
import { startServer } from '../backend/server';
import { serveApp } from './serveApp';
import { freePort, lanAddress, supervise } from './startUp';

async function reachDatabase(): Promise<string> {
  try {
    const url = databaseUrl();
    await createDatabaseIfMissing(url);
    return url;
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL: ${rootCause(error as Error).message}. Start it, or set DATABASE_URL, ` +
        'as in postgresql://user:password@localhost:5432/ayah_grove.',
    );
  }
}

await supervise(async defer => {
  const lan = lanAddress();
  const port = await freePort('PORT', 3000);
  const appPort = await freePort('APP_PORT', 8081);
  if (port === appPort) throw new Error(`PORT and APP_PORT are both ${port}. Change one.`);

  const server = await startServer({ databaseUrl: await reachDatabase(), port, lan });
  defer(server.close);
  console.log(`The server is at ${server.url}`);

  await seedFamily(server.signInDemo);
  await serveApp({ port: appPort, lan, serverUrl: server.url }, defer);
});
