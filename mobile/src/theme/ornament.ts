// The app's two shapes as SVG paths in a 100 by 100 box. Screens and store icons both draw from here.

export const ORNAMENT_BOX = '0 0 100 100';

type Point = readonly [x: number, y: number];

const at = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** The point `along` ahead of an origin and `across` to its right, facing `degrees` from north. */
function ahead([x, y]: Point, degrees: number, along: number, across = 0): Point {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return [x + along * sin + across * cos, y - along * cos + across * sin];
}

const CENTRE: Point = [50, 50];
const TIP = 50;
const SOFTEN = 3.2;
/** Where the sides of two squares cross when one is turned by 45 degrees. */
const NOTCH = TIP * 0.7654;

function starPoint(degrees: number): string {
  const shoulder = (side: number): string =>
    at(ahead(CENTRE, degrees, TIP - SOFTEN, side * SOFTEN));
  const tip = at(ahead(CENTRE, degrees, TIP));
  return `${shoulder(-1)}Q${tip} ${shoulder(1)}L${at(ahead(CENTRE, degrees + 22.5, NOTCH))}`;
}

/** The eight-point star that marks the quarters of a mushaf. */
export const STAR = `M${[0, 45, 90, 135, 180, 225, 270, 315].map(starPoint).join('L')}Z`;

function leaf(root: Point, degrees: number, length: number): string {
  const point = (along: number, across = 0): string =>
    at(ahead(root, degrees, along * length, across * length));
  const up = `C${point(0.25, 0.34)} ${point(0.68, 0.3)} ${point(1)}`;
  const down = `C${point(0.68, -0.3)} ${point(0.25, -0.34)} ${point(0)}`;
  return `M${point(0)}${up}${down}Z`;
}

function half(side: 1 | -1): string {
  const point = (out: number, y: number): Point => [50 + side * out, y];
  const p = (out: number, y: number): string => at(point(out, y));
  const page = (top: number, foot: number): string =>
    `M${p(1.2, top + 6.5)}C${p(7, top + 0.5)} ${p(16, top - 1.5)} ${p(25, top)}` +
    `L${p(25, foot)}C${p(16, foot - 1.5)} ${p(7, foot + 0.5)} ${p(1.2, foot + 6.5)}Z`;
  const leaves = leaf(point(1.6, 60.5), side * 58, 23) + leaf(point(1.6, 47.5), side * 50, 22);
  return leaves + page(64.5, 70) + page(72, 74.2);
}

/** The star, pierced by a sapling that grows from an open book. Fill it even-odd. */
export const EMBLEM = STAR + leaf([50, 39], 0, 22) + half(1) + half(-1);
