import { darker, dot, idOf, lighter, line, placed, repeat, shape, type Svg } from './pen';

/** Covers the canvas with a repeating tile. A panel cuts it to shape. */
function tiled(width: number, height: number, tile: Svg, turn = 0): Svg {
  const pattern = `width="${width}" height="${height}" patternUnits="userSpaceOnUse" patternTransform="rotate(${turn})">${tile}`;
  const id = idOf(pattern);
  return `<pattern id="${id}" ${pattern}</pattern><rect x="-250" y="-50" width="500" height="600" fill="url(#${id})"/>`;
}

const across = (y: number, height: number, color: string, opacity = 1): Svg =>
  shape(`M0,${y}h200v${height}h-200Z`, color, opacity);
const down = (x: number, width: number, color: string, opacity = 1): Svg =>
  shape(`M${x},0v200h${width}v-200Z`, color, opacity);
const crossed = (at: number, width: number, color: string, opacity: number): Svg =>
  across(at, width, color, opacity) + down(at, width, color, opacity);

export const stripes = (color: string, turn = 0): Svg => tiled(15, 15, across(0, 6, color), turn);

export const pinstripes = (color: string, turn = 0): Svg =>
  tiled(5, 5, down(0, 1.5, lighter(color, 0.85), 0.8), turn);

export const ribs = (color: string, turn = 0): Svg =>
  tiled(4, 4, down(0, 1.3, darker(color, 0.6), 0.26) + down(2, 1, lighter(color, 0.6), 0.18), turn);

export const twill = (color: string): Svg =>
  tiled(2.5, 2.5, down(0, 0.9, lighter(color, 0.7), 0.16), 35);

export const linen = (color: string): Svg =>
  tiled(3, 3, across(0, 0.8, darker(color, 0.6), 0.09) + down(0, 0.8, lighter(color, 0.8), 0.25));

export const knit = (color: string, turn = 0): Svg =>
  tiled(5, 4, line('M0,0 L2.5,3.4 L5,0 M0,0v4', darker(color, 0.6), 0.6, 0.24), turn);

export function cables(color: string, turn = 0): Svg {
  const strand = 'M9,-13 C9,0 23,0 23,13 M9,13 C9,26 23,26 23,39';
  const under = 'M23,-13 C23,0 9,0 9,13 M23,13 C23,26 9,26 9,39';
  const rope = (path: string): Svg =>
    line(path, darker(color, 0.3), 9.5, 0.55) +
    line(path, color, 7.5) +
    line(path, lighter(color, 0.7), 3, 0.7);
  const tile =
    down(3, 26, darker(color, 0.5), 0.2) +
    rope(under) +
    rope(strand) +
    down(34, 1.2, darker(color, 0.5), 0.3) +
    down(41, 1.2, darker(color, 0.5), 0.3) +
    repeat(4, (row) => dot(38, 3 + row * 6.5, 1.5, darker(color, 0.14)));
  return placed('translate(-16 0)', tiled(44, 26, tile, turn)) + knit(lighter(color, 0.5), turn);
}

export function tartan(color: string, turn = 0): Svg {
  const tile =
    crossed(0, 22, '#17302B', 0.55) +
    crossed(27, 4, '#18203A', 0.55) +
    crossed(55, 4, '#18203A', 0.55) +
    crossed(10.3, 1.4, '#EBC45C', 0.8) +
    crossed(42.3, 1.4, '#FFF6E4', 0.7);
  return tiled(64, 64, tile, turn) + twill(color);
}

export function glenCheck(color: string, turn = 0): Svg {
  const tile =
    repeat(4, (index) => crossed(index * 3.5, 1.6, darker(color, 0.75), 0.24)) +
    crossed(21, 0.9, '#9C4A32', 0.55);
  return tiled(30, 30, tile, turn);
}

export function floral(color: string, turn = 0): Svg {
  const daisy = (x: number, y: number, size: number): Svg =>
    placed(
      `translate(${x} ${y}) rotate(${x * 9}) scale(${size})`,
      shape('M2,2 Q10,2 11,9 Q3,9 2,2Z', lighter(color, 0.38)),
      repeat(5, (petal) => placed(`rotate(${petal * 72})`, dot(0, -3.2, 2.1, '#FBF1E0'))),
      dot(0, 0, 1.6, '#E5AE45'),
    );
  const buds =
    dot(27, 5, 1.1, '#FBF1E0') + dot(5, 27, 1.1, '#FBF1E0') + dot(43, 42, 1.1, '#FBF1E0');
  return tiled(
    48,
    48,
    daisy(11, 11, 1) + daisy(36, 20, 0.7) + daisy(22, 36, 0.85) + buds,
    turn + 20,
  );
}
