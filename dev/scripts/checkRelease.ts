// Exports the production app for both phones, and fails if development or test code is in it.
import { exportRelease } from './exportRelease';
import { releaseFaults } from './releaseFaults';

for (const { platform, sources } of await exportRelease()) {
  const faults = releaseFaults(sources);
  for (const fault of faults) console.error(`${platform}: ${fault}`);
  if (faults.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
