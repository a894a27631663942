import { type } from 'arktype';

import { accepted } from '../validate';
import { CANVAS, PIECE_SIZES, type Arrangement } from './pose';

const whole = (least: number, most: number) => type('number.integer').atLeast(least).atMost(most);

export const poseRule = type({
  '+': 'reject',
  x: whole(0, CANVAS.width),
  y: whole(0, CANVAS.height),
  size: whole(PIECE_SIZES.least, PIECE_SIZES.most),
  turn: whole(-180, 180),
  level: type('number.integer >= 0'),
});
const look = type({ arrangement: { '[string]': poseRule } });

/** The arrangement, or `InvalidInput`. */
export function checkArrangement(arrangement: Arrangement): Arrangement {
  return accepted(look({ arrangement })).arrangement;
}
