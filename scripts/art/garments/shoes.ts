import { ribs } from '../fabrics';
import {
  darker,
  dot,
  lighter,
  line,
  lining,
  panel,
  PEARL,
  placed,
  repeat,
  seam,
  shape,
  stitches,
  trim,
  type Drawing,
  type Svg,
} from '../pen';

/** Takes one shoe in profile, standing on y = 300, and sets its mate behind it. */
const pair = (shoe: Svg, stepBack: number, drop: number): Svg =>
  placed(`translate(16 ${drop - stepBack}) scale(.96)`, shoe) +
  placed(`translate(-10 ${drop})`, shoe);

export const sneakers: Drawing = (color) => {
  const accent = '#3F6B55';
  const thread = darker(color, 0.4);
  const lace = (index: number): Svg => {
    const [x, y] = [-8 + index * 15, 206 + index * 8.2];
    const cord = `M${x - 5},${y + 12} L${x + 6},${y - 4}`;
    return (
      dot(x - 5, y + 12, 2.6, darker(color, 0.5)) +
      line(cord, darker(PEARL, 0.4), 5) +
      line(cord, PEARL, 3.8)
    );
  };
  const shoe =
    lining('M-134,196 C-100,190 -60,196 -30,186 L-30,230 L-120,230Z', darker(color, 0.2)) +
    trim('M-42,204 C-40,188 -32,176 -20,178 C0,192 30,212 70,236 L40,250Z', color) +
    panel(
      'M-142,280 C-150,250 -144,216 -136,192 C-118,190 -108,216 -78,216 C-54,216 -40,200 -26,194 C6,212 40,232 72,240 C104,246 142,250 146,280Z',
      color,
      {
        marks:
          shape('M-150,186 L-116,190 L-100,216 Q-122,226 -150,224Z', accent) +
          stitches('M-104,222 C-84,232 -58,228 -40,212 M-40,208 C-26,230 28,252 62,258', thread) +
          seam(
            'M-146,236 C-116,236 -96,252 -92,280 M74,240 C62,252 58,266 60,280 M-38,204 C-24,226 30,248 64,254',
            color,
          ) +
          stitches('M-146,240 C-118,240 -100,254 -96,280 M78,242 C66,254 62,266 64,280', thread) +
          repeat(
            4,
            (index) =>
              dot(90 + index * 9, 255 + index * 2, 0.9, thread) +
              dot(86 + index * 9, 262 + index * 2, 0.9, thread),
          ),
      },
    ) +
    repeat(5, lace) +
    trim(
      'M-145,274 Q0,282 147,274 Q153,286 146,297 Q120,304 60,304 L-136,304 Q-149,302 -145,274Z',
      PEARL,
      {
        marks:
          shape('M-150,297 Q60,300 152,292 V310 H-150Z', '#C79A62') +
          stitches('M-145,281 Q0,289 149,280', darker(PEARL, 0.4)),
      },
    );
  return pair(shoe, 112, 62);
};

export const boots: Drawing = (color) => {
  const sole = '#33261F';
  const elastic = darker(color, 0.62);
  const shoe =
    trim('M-116,122 L-122,92 Q-116,86 -109,91 L-102,122Z', darker(color, 0.3)) +
    lining('M-114,114 Q-66,100 -16,110 L-20,130 L-110,130Z', darker(color, 0.4)) +
    panel(
      'M-120,274 C-132,240 -116,210 -114,180 L-115,114 Q-66,126 -16,110 C-16,150 -14,178 2,198 C26,224 70,236 104,244 C128,250 138,264 136,286 L20,292 C-10,290 -36,278 -60,276Z',
      color,
      {
        depth: 12,
        glow:
          line('M-26,140 C-24,190 0,224 50,244 M84,254 L112,262', lighter(color, 0.55), 10, 0.6) +
          line('M-108,230 L-106,256', lighter(color, 0.5), 10, 0.4),
        folds: [
          [4, 200, -18, 226, 4, 2.5],
          [22, 216, 6, 244, 4, 2.5],
          [48, 228, 40, 256, 4, 2],
        ],
        marks:
          seam('M-66,216 C-64,240 -58,260 -52,278', color) +
          stitches(
            'M-96,120 L-93,190 C-92,226 -42,226 -41,190 L-36,118 M-118,222 C-96,230 -84,250 -82,276',
            lighter(color, 0.4),
          ),
      },
    ) +
    trim('M-91,119 Q-66,121 -41,116 L-46,190 C-47,219 -87,219 -88,190Z', elastic, {
      fabric: ribs(elastic),
    }) +
    trim('M-121,276 L-58,278 L-60,304 L-117,304Z', '#5B3F2A', {
      marks: line('M-122,288H-56 M-122,294H-56', sole, 0.7) + shape('M-122,299h70v8h-70Z', sole),
    }) +
    trim(
      'M-123,271 L-60,273 C-34,275 -10,287 20,288 C70,290 110,286 139,281 L140,292 C110,301 70,305 20,303 C-12,301 -36,286 -60,283 L-122,281Z',
      sole,
      {
        marks: stitches(
          'M-120,275 L-60,277 C-34,279 -10,291 20,292 C70,294 110,290 139,285',
          '#C9A878',
        ),
      },
    );
  return pair(shoe, 76, 86);
};

export const pumps: Drawing = (color) => {
  const insole = '#DDBB96';
  const shoe =
    panel(
      'M-126,186 C-112,190 -96,196 -84,208 C-100,226 -104,262 -103,298 L-113,298 C-112,256 -118,222 -126,186Z',
      darker(color, 0.14),
      { depth: 4 },
    ) +
    trim('M-114,296h12v7h-12Z', '#33261F') +
    panel('M-114,128 C-80,140 -40,180 -6,214 C16,236 40,250 62,254 L30,276 L-100,180Z', insole, {
      depth: 7,
    }) +
    line('M-88,204 C-44,226 -26,290 20,299 C60,304 110,301 143,295', '#6B4A32', 4.5) +
    panel(
      'M-114,128 C-92,160 -56,186 -30,218 C-8,246 14,266 36,264 Q52,262 62,252 C92,264 126,276 143,290 Q144,294 138,295 C100,300 56,301 22,297 C-24,288 -42,226 -88,204 C-104,196 -122,196 -127,186 C-134,166 -126,142 -114,128Z',
      color,
      {
        depth: 8,
        glow: line('M-116,156 L-104,178 M66,268 L112,283', lighter(color, 0.5), 9, 0.6),
        marks: stitches(
          'M-116,132 C-94,163 -58,189 -32,221 C-10,249 12,270 37,268 Q54,266 65,254',
          darker(color, 0.4),
        ),
      },
    );
  return pair(shoe, 92, 84);
};
