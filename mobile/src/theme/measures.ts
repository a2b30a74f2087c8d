export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;

export const radius = {
  tile: 12,
  option: 14,
  button: 16,
  card: 18,
  sheet: 24,
  round: 999,
} as const;

export const size = {
  column: 520,
  dialog: 400,
  target: 48,
  button: 54,
  row: 56,
  tabBar: 64,
  outline: 1.5,
  hairline: 1,
  icon: 22,
  iconSmall: 16,
  iconLarge: 32,
  tick: 26,
  pill: 32,
  avatar: 40,
  disc: 44,
  discLarge: 72,
  bar: 10,
  barThin: 6,
  emblem: 96,
  emblemLarge: 136,
  ring: 120,
  ringStroke: 12,
  pathDisc: 64,
  pathStep: 112,
} as const;

/** Durations are in milliseconds. */
export const motion = {
  pressScale: 0.97,
  pressOpacity: 0.7,
  fade: 180,
  slide: 260,
  fill: 600,
} as const;
