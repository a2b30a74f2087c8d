import { newAccount, press, renderApp, type } from '../../../../test/renderApp';

/** Mounts the app for a new learner, on the first lesson of a surah. */
export async function openSurah(surah: number): Promise<void> {
  await renderApp({ as: await newAccount() });
  await press('Learn', 'tab');
  await type('Search', String(surah));
  await press(new RegExp(`, surah ${surah}\\b`));
}
