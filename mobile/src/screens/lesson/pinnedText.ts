/** Text that stays on screen grows less than the verse, which it would otherwise crowd out. */
export const PINNED_TEXT = { maxFontSizeMultiplier: 1.3 } as const;
