import { replay } from './replay';
import { WEARERS } from './wearers';

test.each(WEARERS)('the next-item offer beats most worn first: $name', (wearer) => {
  const { offer, mostWorn } = replay(wearer, [1]);
  expect(offer).toBeGreaterThan(mostWorn);
});
