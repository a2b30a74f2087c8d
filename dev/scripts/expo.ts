import { execFile, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

type Project = 'dev' | 'mobile';
type Settings = Record<string, string | undefined>;

const optionsFor = (project: Project, settings: Settings) => ({
  cwd: fileURLToPath(new URL(`../../${project}`, import.meta.url)),
  env: {
    ...process.env,
    // Expo would otherwise ask its own servers for an account, versions and a debugger.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    ...settings,
  },
});

export const startExpo = (flags: string[], settings: Settings, stdio: StdioOptions): ChildProcess =>
  spawn(process.execPath, [CLI, 'start', ...flags], { ...optionsFor('dev', settings), stdio });

/** Writes a project's minified bundles to a folder. It is silent unless it fails. */
export async function exportApp(
  project: Project,
  folder: string,
  flags: string[],
  settings: Settings = {},
): Promise<void> {
  const command = [CLI, 'export', '--output-dir', folder, ...flags];
  await promisify(execFile)(process.execPath, command, optionsFor(project, settings));
}
