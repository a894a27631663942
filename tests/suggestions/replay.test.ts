import { replay } from '../../scripts/harness/replay';
import { WEARERS } from '../../scripts/harness/wearers';

test.each(WEARERS)('the next-item offer beats most worn first: $name', (wearer) => {
  const { offer, mostWorn } = replay(wearer, [1]);
  expect(offer).toBeGreaterThan(mostWorn);
});
