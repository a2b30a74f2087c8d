import { createHash, randomBytes } from 'node:crypto';
import { TOKEN_IDLE_LIFETIME } from '@ayah-grove/core/community';
import { DAY, memoise } from '@ayah-grove/core/progress';
import { eq, lte, sql } from 'drizzle-orm';
import type { Db } from '../database/database';
import { tokens } from './tables';

export interface Caller {
  userId: string;
  tokenHash: string;
}

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function issueToken(db: Db, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(tokens).values({ tokenHash: hashOf(token), userId, lastUsedAt: now });
  return token;
}

const findStatement = memoise((db: Db) =>
  db
    .select()
    .from(tokens)
    .where(eq(tokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_token'),
);

export async function findCaller(db: Db, token: string, now: number): Promise<Caller | undefined> {
  const tokenHash = hashOf(token);
  const [found] = await findStatement(db).execute({ tokenHash });
  if (!found || now - found.lastUsedAt >= TOKEN_IDLE_LIFETIME) return undefined;
  // Noting each use would turn every read into a write.
  if (now - found.lastUsedAt >= DAY) {
    await db.update(tokens).set({ lastUsedAt: now }).where(eq(tokens.tokenHash, tokenHash));
  }
  return { userId: found.userId, tokenHash };
}

export async function revokeToken(db: Db, tokenHash: string): Promise<void> {
  await db.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
}

export async function deleteIdleTokens(db: Db, now: number): Promise<void> {
  await db.delete(tokens).where(lte(tokens.lastUsedAt, now - TOKEN_IDLE_LIFETIME));
}
