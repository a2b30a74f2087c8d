import { addHistory } from '../../dev/accounts/history';
import {
  answer,
  feedbackOn,
  fillIn,
  goOn,
  openSurah,
  playToSummary,
  questionOn,
  trayOn,
} from '../support/play';
import { fill, tap, type Leg } from './leg';

const choosing: Leg = {
  name: 'choosing what to learn',
  routes: ['Learn'],
  async walk({ world, see }) {
    const page = await world.open({ as: await world.account({ level: 'maintaining' }) });
    await tap(page, 'Learn', 'tab');
    await see(page, 'Learn', 'for a hafiz', 'Start from what you know');
    await fill(page, 'Search', 'zzzzzz');
    await see(page, 'Learn', 'nothing found', 'No surah found');
    await tap(page, 'Clear search');
    await tap(page, 'Juz', 'radio');
    await tap(page, /I already know this/);
    await see(page, 'Learn', 'ticking juz', 'What do you know?');
    await tap(page, /^The whole Quran/, 'checkbox');
    await see(page, 'Learn', 'all ticked', /^Mark .* as known/);
    await tap(page, /^Mark .* as known/);
    await see(page, 'Learn', 'marked as known', 'marked as known');
  },
};

// In the dark theme this also shows that no state of a verse, option or tile loses its contrast.
const lesson: Leg = {
  name: 'a lesson',
  routes: ['Lesson', 'Exercise', 'Summary', 'Home'],
  async walk({ world, see }) {
    const page = await world.open({ as: await world.account() });
    await openSurah(page, 112);
    await see(page, 'Lesson', 'opened', 'Start exercises');
    for (let verse = 0; verse < 2; verse++) {
      await page
        .getByRole('button', { name: /^Reveal verse/ })
        .first()
        .click();
    }
    await see(page, 'Lesson', 'two verses revealed', 'Cover and recite');
    await tap(page, /^Cover and recite/);
    await tap(page, 'Next word');
    await see(page, 'Lesson', 'a verse covered', 'Show all');

    await page.context().setOffline(true);
    await tap(page, 'Start exercises');
    await see(page, 'Exercise', 'an empty gap', page.getByRole('radio'));
    await tap(page, 'Type instead');
    await fill(page, 'The missing word', 'qul');
    await see(page, 'Exercise', 'typing', page.getByRole('textbox'));
    await tap(page, 'Check');
    await see(page, 'Exercise', 'typed in Latin', page.getByRole('radio'));
    await tap(page, 'Show options');
    await fillIn(page, { wrongly: true });
    await see(page, 'Exercise', 'an option chosen', page.getByRole('radio', { checked: true }));
    await tap(page, 'Check');
    await see(page, 'Exercise', 'a wrong answer', feedbackOn(page));
    await tap(page, 'Close');
    await see(page, 'Exercise', 'leaving', page.getByRole('dialog'));
    await tap(page, 'Keep going');

    while ((await goOn(page)) && (await questionOn(page)).type === 'fill_gap') await answer(page);
    await page.getByRole('checkbox').first().click();
    await see(page, 'Exercise', 'a tile placed', trayOn(page).getByRole('button'));
    await tap(page, /^Take back/);
    await see(page, 'Exercise', 'a tile taken back', trayOn(page));
    await answer(page);
    await see(page, 'Exercise', 'a right answer', feedbackOn(page));
    await goOn(page);
    await playToSummary(page);
    await see(page, 'Summary', 'with a mistake', 'Lesson complete');
    await tap(page, 'Back to Home');
    await see(page, 'Home', 'work waiting to sync', 'Saved on this phone');
  },
};

const progress: Leg = {
  name: 'weeks of progress',
  routes: ['Home', 'Path', 'Insights', 'VerseInsight'],
  async walk({ world, see }) {
    const { learner, hafiz } = await world.family();
    await addHistory(learner, { surah: 82, ayah: 3, daysAgo: 1, misses: { 3: 5 } });
    const page = await world.open({ as: learner });
    await see(page, 'Home', 'a learner', 'This week');
    await tap(page, /^Continue:/);
    await tap(page, /See all lessons/, 'link');
    await see(page, 'Path', 'part-way through a juz', 'verses memorised');
    await page.reload();
    await tap(page, 'Insights', 'tab');
    await see(page, 'Insights', 'ranked', 'Revise these');
    await tap(page, /82:3/);
    await see(page, 'VerseInsight', 'with look-alikes', 'Every mistake');
    await see(await world.open({ as: hafiz }), 'Home', 'a hafiz', 'Due for revision');
  },
};

export const STUDY_LEGS = [choosing, lesson, progress];
