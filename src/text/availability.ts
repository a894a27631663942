import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';

import type { Availability } from '@/domain/item/choices';

import { label } from './label';

const LABELS: Readonly<Record<Availability, MessageDescriptor>> = {
  'at-hand': msg`At hand`,
  wash: msg`In the wash`,
  lent: msg({ message: 'Lent', context: 'to someone' }),
  repair: msg`In repair`,
  stored: msg`Stored away`,
  'to-donate': msg`To donate`,
  'to-sell': msg`To sell`,
};

const ACTIONS: Readonly<Record<Availability, MessageDescriptor>> = {
  'at-hand': msg`Back at hand`,
  wash: msg`Put in the wash`,
  lent: msg`Lend`,
  repair: msg`Send for repair`,
  stored: msg`Store away`,
  'to-donate': msg`Set aside to donate`,
  'to-sell': msg`Set aside to sell`,
};

export function availabilityLabel(availability: Availability): string {
  return label(LABELS[availability]);
}

/** For the button that sets it. */
export function availabilityAction(availability: Availability): string {
  return label(ACTIONS[availability]);
}

/** "3 items are in the wash" */
export function availabilityCount(availability: Availability, count: number): string {
  switch (availability) {
    case 'at-hand':
      return plural(count, { one: '# item is back at hand', other: '# items are back at hand' });
    case 'wash':
      return plural(count, { one: '# item is in the wash', other: '# items are in the wash' });
    case 'lent':
      return plural(count, { one: '# item is lent out', other: '# items are lent out' });
    case 'repair':
      return plural(count, {
        one: '# item is being repaired',
        other: '# items are being repaired',
      });
    case 'stored':
      return plural(count, { one: '# item is stored away', other: '# items are stored away' });
    case 'to-donate':
      return plural(count, {
        one: '# item is set aside to donate',
        other: '# items are set aside to donate',
      });
    case 'to-sell':
      return plural(count, {
        one: '# item is set aside to sell',
        other: '# items are set aside to sell',
      });
  }
}

export function storedCount(place: string, count: number): string {
  if (place === '') return availabilityCount('stored', count);
  return plural(count, {
    one: `# item is stored in “${place}”`,
    other: `# items are stored in “${place}”`,
  });
}
