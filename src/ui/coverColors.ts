/** The year's cover. Like a printed one, it is the same in both themes and in its picture. */
export const COVER = {
  ground: '#24493F',
  niche: '#EFE7DA',
  ink: '#FAF6EE',
  muted: '#BFD4CA',
  gold: '#E3BE78',
};
