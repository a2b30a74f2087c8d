const light = {
  canvas: '#F2F4F8',
  panel: '#FFFFFF',
  well: '#E5E7EB',
  parchment: '#FFFBF0',
  actionWash: '#E8F5EE',
  rewardWash: '#FFF8E1',
  slipWash: '#FEE2E2',

  action: '#2A7D4F',
  slip: '#C62828',
  reward: '#E0BC4E',

  night: '#0D1B2A',
  forest: '#0D3B26',
  grove: '#1A5C3A',

  rule: '#E5E7EB',
  gilt: '#E8D8A0',
  edge: '#737E90',
  scrim: '#0D1B2A99',
  selection: '#2A7D4F4D',

  ink: '#0F1C2E',
  inkSoft: '#525B69',
  actionInk: '#1B6E42',
  rewardInk: '#7D5708',
  slipInk: '#A61B1B',
  onSolid: '#FFFFFF',
  onReward: '#0F1C2E',
  onBrand: '#FFFFFF',
  shine: '#E9C468',
};

export type Palette = typeof light;
export type Colour = keyof Palette;
export type Scheme = 'light' | 'dark';

const dark: Palette = {
  canvas: '#0D1B2A',
  panel: '#16283B',
  well: '#22374D',
  parchment: '#1B2A36',
  actionWash: '#12382C',
  rewardWash: '#352F1B',
  slipWash: '#40202A',

  action: '#4CC38A',
  slip: '#FF8F8F',
  reward: '#E9C468',

  night: '#08121D',
  forest: '#0D2B1C',
  grove: '#14492F',

  rule: '#2A4058',
  gilt: '#7A6A3A',
  edge: '#7C90A8',
  scrim: '#02070DB8',
  selection: '#4CC38A4D',

  ink: '#F5F1E6',
  inkSoft: '#A9B7C9',
  actionInk: '#6FD6A2',
  rewardInk: '#E9C468',
  slipInk: '#FFA8A8',
  onSolid: '#0D1B2A',
  onReward: '#0D1B2A',
  onBrand: '#F5F1E6',
  shine: '#E9C468',
};

export const palettes: Record<Scheme, Palette> = { light, dark };

const GROUNDS = [
  'canvas',
  'panel',
  'well',
  'parchment',
  'actionWash',
  'rewardWash',
  'slipWash',
] as const;
const BRAND = ['night', 'forest', 'grove'] as const;

/** Each text colour, with the only fills that it may stand on. */
export const LEGIBLE_ON = {
  ink: GROUNDS,
  inkSoft: GROUNDS,
  actionInk: GROUNDS,
  rewardInk: GROUNDS,
  slipInk: GROUNDS,
  onSolid: ['action', 'slip'],
  onReward: ['reward'],
  onBrand: BRAND,
  shine: BRAND,
} as const satisfies Partial<Record<Colour, readonly Colour[]>>;

export type Ground = (typeof GROUNDS)[number];
export type Tone = keyof typeof LEGIBLE_ON;
