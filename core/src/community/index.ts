export * from './codes';
export * from './groups';
export * from './leaderboard';
export * from './messages';
export * from './signIn';
export * from './tries';
