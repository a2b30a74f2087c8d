// The production entry point.
import { SECOND } from '@ayah-grove/core/progress';
import { rootCause } from './http/logging';
import { buildServer, closeDatabase, migrateDatabase, openDatabase, smtpMailer } from './index';
import { readSettings } from './settings';

/** Longer than the app waits for a reply, and shorter than most supervisors wait for an exit. */
const SHUTDOWN_GRACE = 20 * SECOND;

const blame =
  (setting: string) =>
  (error: Error): never => {
    throw new Error(`${rootCause(error).message} (check ${setting})`);
  };

async function start(): Promise<void> {
  const settings = readSettings(process.env);
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  await migrateDatabase(database).catch(blame('DATABASE_URL'));

  const app = await buildServer(
    {
      database,
      mailer: smtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
      now: Date.now,
      secret: settings.AUTH_SECRET,
    },
    {
      corsOrigins: settings.CORS_ORIGINS,
      trustProxy: settings.TRUST_PROXY,
      log: { level: settings.LOG_LEVEL },
      limits: {
        requestsPerMinute: settings.REQUESTS_PER_MINUTE,
        codesPerNetwork: settings.CODES_PER_NETWORK,
      },
    },
  );
  app.addHook('onClose', () => closeDatabase(database));

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      app.log.info({ signal }, 'shutting down');
      setTimeout(() => process.exit(1), SHUTDOWN_GRACE).unref();
      void app.close();
    });
  }
  await app.listen({ host: settings.HOST, port: settings.PORT }).catch(blame('HOST and PORT'));
}

await start().catch((error: Error) => {
  console.error(`The server cannot start: ${error.message}`);
  process.exit(1);
});
