import type { Locator, Page } from '@playwright/test';
import type { STACK_ROUTES, TAB_ROUTES } from '../../mobile/src/navigation/routes';
import type { PhoneOptions } from '../support/phone';
import type { World } from '../support/world';

export type Route = keyof typeof STACK_ROUTES | keyof typeof TAB_ROUTES;

export interface Guide {
  /** Its phones are set up as the tour asks: theme, size and so on. */
  world: World;
  /** Waits until the route shows this text or element, then inspects the screen. */
  see(
    page: Page,
    route: Route | null,
    state: string,
    sign: string | RegExp | Locator,
  ): Promise<void>;
}

/** One stretch of the tour through every route and state of the app. */
export interface Leg {
  name: string;
  routes: Route[];
  walk(guide: Guide): Promise<void>;
}

type Role = Parameters<Page['getByRole']>[0];

/** The last match is the one on top, where a dialog repeats a name. */
export const tap = (page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> =>
  page.getByRole(role, { name, exact: true }).last().click();

export const fill = (page: Page, name: string, text: string): Promise<void> =>
  page.getByRole('textbox', { name }).fill(text);

/** Walks a leg, calling `inspect` at each stop once it is still. Gives the routes that it saw. */
export async function walk(
  leg: Leg,
  world: World,
  { prepare, ...phone }: PhoneOptions & { prepare?: (page: Page) => Promise<void> },
  inspect: (page: Page, stop: string) => Promise<void>,
): Promise<Set<Route>> {
  const seen = new Set<Route>();
  await leg.walk({
    world: {
      ...world,
      async open(options) {
        const page = await world.install({ ...phone, ...options });
        await prepare?.(page);
        await page.goto('/');
        return page;
      },
    },
    async see(page, route, state, sign) {
      if (route) {
        await page.getByTestId(`screen-${route}`).and(page.getByRole('main')).waitFor();
        seen.add(route);
      }
      const shown =
        typeof sign === 'string' || sign instanceof RegExp ? page.getByText(sign) : sign;
      await shown.filter({ visible: true }).first().waitFor();
      await stillness(page);
      await inspect(page, `${route ?? 'App'}: ${state}`);
    },
  });
  return seen;
}

/** Waits until nothing has moved for a moment, spinners aside. */
export async function stillness(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const moving = () =>
      document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' && effect?.getTiming().iterations !== Infinity,
        );
    let before;
    do {
      before = document.body.innerHTML;
      await new Promise(done => setTimeout(() => requestAnimationFrame(done), 150));
    } while (moving() || document.body.innerHTML !== before);
  });
}
