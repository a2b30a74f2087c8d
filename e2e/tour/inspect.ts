import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { size } from '../../mobile/src/theme/measures';
import { palettes, type Scheme } from '../../mobile/src/theme/palette';
import { contrast } from '../../mobile/test/contrast';

async function axeFaults(page: Page): Promise<string[]> {
  // The app has no frames, so axe can run in the page itself, which is faster.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

/** Every colour that each element paints, and what lies behind its text. */
const paintOn = (page: Page) =>
  page.evaluate(() => {
    const hex = (css: string): string | undefined => {
      const [red, green, blue, alpha] =
        css
          .match(/^rgba?\((.*)\)/)?.[1]!
          .split(',')
          .map(Number) ?? [];
      if (red === undefined || alpha === 0) return undefined;
      return `#${[red, green!, blue!].map(part => part.toString(16).padStart(2, '0')).join('')}`.toUpperCase();
    };
    const behind = (element: Element): string =>
      hex(getComputedStyle(element).backgroundColor) ?? behind(element.parentElement!);

    return [...document.querySelectorAll('body, body *')]
      .filter(element => element.checkVisibility({ opacityProperty: true }))
      .map(element => {
        const style = getComputedStyle(element);
        const writes =
          element.matches('input') ||
          [...element.childNodes].some(node => node instanceof Text && node.data.trim());
        const drawn = element.matches('path, rect, circle, line, text');
        const ink = writes ? hex(drawn ? style.fill : style.color) : undefined;
        const borders = ['top', 'right', 'bottom', 'left']
          .filter(side => style.getPropertyValue(`border-${side}-width`) !== '0px')
          .map(side => style.getPropertyValue(`border-${side}-color`));
        const others = [
          style.backgroundColor,
          ...borders,
          ...(drawn ? [style.fill, style.stroke] : []),
        ];
        return {
          name: `${element.tagName} "${element.textContent.slice(0, 30)}"`,
          colours: [ink, ...others.map(hex)].filter(colour => colour !== undefined),
          text: ink && { ink, ground: behind(element), quran: style.fontFamily.includes('Amiri') },
        };
      });
  });

/** Unlike axe, this also judges icons, disabled controls and text over the star pattern. */
export async function colourFaults(page: Page, scheme: Scheme): Promise<string[]> {
  const palette = Object.values(palettes[scheme]).map(colour => colour.slice(0, 7));
  return (await paintOn(page)).flatMap(({ name, colours, text }) => [
    ...colours
      .filter(colour => !palette.includes(colour))
      .map(colour => `${name}: ${colour} is not ${scheme}`),
    ...(text && contrast(text.ink, text.ground) < (text.quran ? 7 : 4.5)
      ? [`${name}: ${text.ink} on ${text.ground}`]
      : []),
  ]);
}

export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(({ target, column }) => {
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        element => element.checkVisibility() && !element.closest('[aria-hidden=true] main'),
      );
    const controls = shown(
      'button, input, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]',
    );
    const small = controls.filter(
      ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < target,
    );

    const margin = Math.max(0, (innerWidth - column) / 2);
    const spilt = shown('body [dir]:not(input)').filter(text => {
      const { left, right } = text.getBoundingClientRect();
      return (
        left < margin || right > innerWidth - margin || text.scrollWidth > text.clientWidth + 1
      );
    });
    return [
      ...small.map(
        control => `"${control.ariaLabel}" is ${control.offsetWidth} by ${control.offsetHeight}`,
      ),
      ...spilt.map(text => `"${text.textContent}" does not fit`),
    ];
  }, size);

export async function faultsOn(page: Page, scheme: Scheme): Promise<string[]> {
  return [
    ...(await colourFaults(page, scheme)),
    ...(await layoutFaults(page)),
    ...(await axeFaults(page)),
  ];
}
