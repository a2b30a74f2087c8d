export interface Launch {
  /** The development server's address. Without one the app runs on the in-memory API. */
  serverUrl: string | undefined;
  panel: boolean;
}

declare global {
  /** Browser tests set this before the page loads, so that one build serves any server. */
  var ayahGroveLaunch: Launch | undefined;
}

export const launch: Launch = globalThis.ayahGroveLaunch ?? {
  serverUrl: process.env.EXPO_PUBLIC_DEV_SERVER_URL,
  panel: true,
};
