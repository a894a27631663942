/** The year's cover. Like a printed one, it is the same in both themes and in its picture. */
export const COVER = {
  ground: '#24493F',
  niche: '#EFE7DA',
  ink: '#FAF6EE',
  muted: '#BFD4CA',
  /** Halfway, so that both black and white stitches show on it. */
  wool: '#575049',
  gold: '#E3BE78',
};
