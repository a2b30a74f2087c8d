import { buildApp } from './build';

export default async function globalSetup(): Promise<() => Promise<void>> {
  const { folder, remove } = await buildApp();
  process.env.E2E_BUILD = folder;
  return remove;
}
