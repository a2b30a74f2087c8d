import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The system's Chromium: `CHROMIUM_PATH`, or else the first on `PATH`. */
export function launchOptions({ CHROMIUM_PATH, PATH = '' } = process.env): LaunchOptions {
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to the program.');
  }
  return { executablePath };
}
