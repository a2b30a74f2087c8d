import { getSurah, getVerse } from '@ayah-grove/core/quran';
import { expect, it } from '@jest/globals';
import { screen, within } from '@testing-library/react-native';
import { press } from '../../../test/renderApp';
import { openSurah } from './test/openSurah';

it.each([
  [1, 1, false],
  [9, 0, false],
  [112, 1, true],
])(
  'shows the basmala in surah %i %i time(s), as a heading: %s',
  async (surah, times, isHeading) => {
    await openSurah(surah);
    expect(screen.getByRole('heading', { name: getSurah(surah).name })).toBeOnTheScreen();
    expect(screen.queryAllByText(getVerse(1, 1).transliteration)).toHaveLength(times);
    expect(screen.queryByTestId('basmala') !== null).toBe(isHeading);
  },
);

it('reveals a verse, covers it and uncovers it word by word', async () => {
  const { words, transliteration } = getVerse(112, 2);
  await openSurah(112);
  expect(screen.queryByTestId('verse-2')).toBeNull();
  await press('Reveal verse 2');
  const card = within(screen.getByTestId('verse-2'));
  const shown = () => [...words, transliteration].filter(text => card.queryByText(text));

  await press('Cover and recite verse 2');
  expect(shown()).toEqual([]);
  await press('Next word');
  expect(shown()).toEqual([words[0]]);
  await press('Next word');
  expect(shown()).toEqual([...words, transliteration]);
});

it('keeps one of the three lines on, and says so', async () => {
  await openSurah(112);
  for (const line of ['Arabic', 'Translation', 'Transliteration']) await press(line, 'switch');
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(1);
  expect(screen.getByText(getVerse(112, 1).transliteration)).toBeOnTheScreen();
  expect(screen.getByText('One of the three always stays on.')).toBeOnTheScreen();
});
