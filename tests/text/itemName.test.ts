import { i18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { itemName } from '@/text/itemName';

import { anItem } from '../../scripts/harness/items';

test('a made-up name follows a change of language', () => {
  const item = anItem({ category: 'shoes' });
  expect(itemName(item)).toBe('Shoes');
  i18n.loadAndActivate({ locale: 'de', messages: { [msg`Shoes`.id]: 'Schuhe' } });
  expect(itemName(item)).toBe('Schuhe');
  i18n.activate('en');
  expect(itemName(item)).toBe('Shoes');
});
