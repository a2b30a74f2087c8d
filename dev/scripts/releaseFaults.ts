const ENTRY = '/mobile/index.ts';
const SHIPPED = /^\/(mobile\/(index\.ts$|src\/|assets\/)|core\/(src|data)\/)/;
const TEST = /\/test\/|\.test\./;

/** Judges a bundle by its source map, whose paths start at the repository's root. */
export function releaseFaults(sources: readonly string[]): string[] {
  // Were the paths to change their form, nothing would match and every bundle would pass.
  if (!sources.includes(ENTRY)) return [`the source map does not name ${ENTRY}`];
  return sources
    .filter(source => source.startsWith('/') && !source.includes('/node_modules/'))
    .filter(source => !SHIPPED.test(source) || TEST.test(source))
    .map(source => `${source.slice(1)} is in the release`);
}
