import { historyStart, isPremium } from '@ayah-grove/core/progress';
import { readUser } from '../accounts/queries';
import type { Handlers } from '../http/contract';
import type { Services } from '../services';
import { pageOfMistakes } from './queries';

export const mistakeRoutes = ({ database }: Services): Handlers<'listMistakes'> => ({
  async listMistakes({ userId, params, query, now }) {
    const { premiumUntil } = await readUser(database, userId);
    const from = historyStart(now, isPremium(premiumUntil, now));
    return pageOfMistakes(database, userId, params, { from, before: query.before });
  },
});
