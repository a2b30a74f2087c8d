import { describe, expect, it } from 'vitest';
import { contrast } from '../../test/contrast';
import { LEGIBLE_ON, palettes, type Colour } from './palette';

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s palette', (_, palette) => {
  const below = (floor: number, colour: Colour, fills: readonly Colour[]) =>
    fills.filter(fill => contrast(palette[colour], palette[fill]) < floor);

  it.each(Object.entries(LEGIBLE_ON))('keeps %s text at 4.5:1', (tone, fills) => {
    expect(below(4.5, tone as Colour, fills)).toEqual([]);
  });

  it('keeps Quran text at 7:1 on every ground', () => {
    expect(below(7, 'ink', LEGIBLE_ON.ink)).toEqual([]);
  });

  it.each(['edge', 'action', 'slip'] as const)('keeps %s controls at 3:1', colour => {
    expect(below(3, colour, LEGIBLE_ON.ink)).toEqual([]);
  });

  it('keeps gold buttons and bars at 3:1 on brand fills', () => {
    expect(below(3, 'reward', LEGIBLE_ON.onBrand)).toEqual([]);
  });
});
