import { getVerse } from '@ayah-grove/core/quran';
import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { press } from '../../../test/renderApp';
import { openSurah } from './test/openSurah';

const numbersIn = (text: string): number[] => text.match(/\d+/g)!.map(Number);

async function answer({ wrongly = false } = {}): Promise<void> {
  const [surah, ayah] = numbersIn(screen.getByTestId('reference').props.children);
  const { words } = getVerse(surah!, ayah!);
  const wanted = screen.getAllByTestId(/^(gap|tray)-/).flatMap(blank => {
    const [from, to = from] = numbersIn(blank.props.testID);
    return words.slice(from, to! + 1);
  });
  for (const word of wanted) {
    const choices = screen.getAllByRole(/radio|checkbox/, { checked: false });
    fireEvent.press(
      choices.find(({ props }) => props.accessibilityLabel.startsWith(`${word} `) !== wrongly)!,
    );
  }
  await press('Check');
}

async function goOn(): Promise<void> {
  await waitFor(() =>
    expect(screen.getByLabelText('Continue')).not.toHaveStyle({ pointerEvents: 'none' }),
  );
  await press('Continue');
}

it('plays both exercises, speaks a miss, asks it again and sums the lesson up', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openSurah(108);
  await press('Start exercises');
  expect(screen.queryByText(getVerse(108, 1).translation)).toBeNull();

  await answer({ wrongly: true });
  expect(announce).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Not quite\. Expected .+ You gave /),
  );
  expect(screen.getByText(getVerse(108, 1).translation)).toBeOnTheScreen();

  for (let position = 1; position < 10; position++) {
    await goOn();
    await answer();
  }
  expect(screen.getByText('Once more')).toBeOnTheScreen();
  await goOn();
  expect(screen.getByText('9 of 10 right')).toBeOnTheScreen();
  expect(await screen.findByText('+110 XP')).toBeOnTheScreen();
});

it('asks before leaving, and carries on from the next question', async () => {
  await openSurah(108);
  await press('Start exercises');
  await answer();
  await press('Close');
  await press('Keep going');
  expect(screen.getByTestId('feedback-right')).toBeOnTheScreen();

  await press('Close');
  await press('Leave');
  await press('Home', 'tab');
  await press(/^Continue: /);
  expect(screen.getByTestId('reference')).toHaveTextContent(/108:2/);
});
