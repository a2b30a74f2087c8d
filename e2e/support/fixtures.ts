import { test as base, expect } from '@playwright/test';
import { startWorld, type World } from './world';

interface Fixtures {
  /** When a test begins: by default a Wednesday morning, far from the turn of a day or week. */
  startAt: string;
  world: World;
}

export { expect };

export const test = base.extend<Fixtures>({
  startAt: ['2027-03-10T10:00:00Z', { option: true }],

  world: async ({ browser, startAt }, provide, info) => {
    const world = await startWorld(browser, process.env.E2E_BUILD!, startAt);
    await provide(world);
    if (info.status !== info.expectedStatus) {
      await Promise.allSettled(
        world.pages().map(async (page, place) => {
          const path = info.outputPath(`phone-${place + 1}.png`);
          await page.screenshot({ path });
          info.attachments.push({ name: 'phone', path, contentType: 'image/png' });
        }),
      );
    }
    await world.close();
    expect(world.errors, 'errors in the browser').toEqual([]);
  },
});
