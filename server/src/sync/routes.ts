import { checkUpload, type ReplyOf } from '@ayah-grove/core/contract';
import { latestPlans, marksInOrder, newestMistakes, type Changes } from '@ayah-grove/core/progress';
import { verseId } from '@ayah-grove/core/structure';
import { knownZone, lockUser, profileOf, updateUser } from '../accounts/queries';
import { transaction, type Db } from '../database/database';
import type { Handlers } from '../http/contract';
import { mistakesSince } from '../mistakes/queries';
import type { Services } from '../services';
import { streakOf } from './days';
import { daysSince, marksSince, plansSince, versesSince } from './queries';
import { takeUpload } from './upload';

type Rows = Omit<Changes, 'totalXp' | 'streak'>;

const NO_ROWS: Rows = { verses: [], days: [], mistakes: [], marks: [], plans: [] };

const rowsSince = async (db: Db, userId: string, cursor: number): Promise<Rows> => ({
  verses: await versesSince(db, userId, cursor),
  days: await daysSince(db, userId, cursor),
  mistakes: await mistakesSince(db, userId, cursor),
  marks: await marksSince(db, userId, cursor),
  plans: await plansSince(db, userId, cursor),
});

const inOrder = (rows: Rows): Pick<ReplyOf<'sync'>['changes'], keyof Rows> => ({
  verses: rows.verses.toSorted((a, b) => verseId(a) - verseId(b)),
  days: [...rows.days],
  mistakes: newestMistakes(rows.mistakes),
  marks: marksInOrder(rows.marks),
  plans: latestPlans(rows.plans),
});

export const syncRoutes = ({ database }: Services): Handlers<'sync'> => ({
  sync({ userId, body, now }) {
    const upload = { ...body, sessions: body.sessions.map(checkUpload) };
    // The lock is held while reading too, so the rows are exactly those up to the cursor returned.
    return transaction(database, async tx => {
      let user = await lockUser(tx, userId);
      const timezone = knownZone(body.timezone) ?? user.timezone;
      if (timezone !== user.timezone) user = await updateUser(tx, userId, { timezone });

      const { results, saved } = await takeUpload(tx, user, upload, now);

      const whole = body.cursor === 0 || body.cursor > user.revision;
      // A phone that was up to date lacks only what this call wrote, and that is still at hand.
      const rows =
        body.cursor === user.revision
          ? (saved ?? NO_ROWS)
          : await rowsSince(tx, userId, whole ? 0 : body.cursor);
      const { revision, totalXp, streak } = saved ?? { ...user, streak: streakOf(user) };
      const changes = { ...inOrder(rows), totalXp, streak };
      return { results, cursor: revision, whole, changes, profile: profileOf(user) };
    });
  },
});
