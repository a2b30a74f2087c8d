import { HOUR } from '@ayah-grove/core/progress';
import type { FastifyInstance } from 'fastify';
import type { Db } from './database/database';
import { clearLapsedPremium } from './premium/queries';
import type { Services } from './services';
import { deleteExpiredCodes } from './signIn/codes';
import { deleteIdleTokens } from './signIn/tokens';
import { deleteOldTries } from './signIn/tries';

/** Tidies what has run out. No rule depends on it: each is judged by the clock when read. */
export async function sweep(db: Db, now: number): Promise<void> {
  await deleteExpiredCodes(db, now);
  await deleteOldTries(db, now);
  await deleteIdleTokens(db, now);
  await clearLapsedPremium(db, now);
}

export function sweepHourly(app: FastifyInstance, { database, now }: Services): void {
  const timer = setInterval(() => {
    sweep(database, now()).catch((err: unknown) => app.log.error({ err }, 'sweep failed'));
  }, HOUR).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
