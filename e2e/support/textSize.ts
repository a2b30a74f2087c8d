// A browser has no setting like a phone's text size, so this stands in for one.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

const SCALE = 2;

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
}

function enlarge(scale: number): void {
  const grown = new WeakSet<Element>();

  /** The limits are props that react-native-web ignores, so they are read from React's tree. */
  function growthOf(element: Element): number {
    const own: Fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))![1];
    for (let fiber = own.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps;
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
    }
    return scale;
  }

  function grow(): void {
    for (const text of document.querySelectorAll<HTMLElement>('body [dir]')) {
      const writes = text.matches('input') || text.firstChild instanceof Text;
      if (!writes || grown.has(text)) continue;
      grown.add(text);
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.style.fontSize = `calc(${fontSize} * ${growthOf(text)})`;
      text.style.lineHeight = `calc(${lineHeight} * ${growthOf(text)})`;
    }
  }

  grow();
  new MutationObserver(grow).observe(document, { childList: true, subtree: true });
}

/** Grows all text as far as a phone at 200% would. The app learns of it when it is next opened. */
export async function enlargeText(page: Page): Promise<void> {
  // react-native-web always reports a font scale of 1, which would leave large-text layouts unused.
  await page.route('**/*.js', route => {
    const file = join(process.env.E2E_BUILD!, new URL(route.request().url()).pathname);
    const body = readFileSync(file, 'utf8').replaceAll('fontScale:1,', `fontScale:${SCALE},`);
    return route.fulfill({ body, contentType: 'text/javascript' });
  });
  await page.addInitScript(enlarge, SCALE);
  await page.evaluate(enlarge, SCALE);
}
