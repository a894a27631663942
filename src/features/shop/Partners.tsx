import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { Section } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { SeeItems } from './SeeItems';

const MOST_SHOWN = 8;

export function Partners({ items }: { items: Item[] }): ReactElement {
  const count = items.length;
  if (count === 0) {
    return <Text tone="muted">{t`Nothing you own is an obvious match for it.`}</Text>;
  }
  const title = plural(count, { one: 'Goes with # piece', other: 'Goes with # pieces' });
  return (
    <Section
      title={title}
      action={count > MOST_SHOWN && <SeeItems label={t`See all`} title={title} items={items} />}
      footnote={t`By color, pattern, warmth and dressiness.`}
      testID="goes-with"
    >
      <ItemStrip entries={items.slice(0, MOST_SHOWN).map((item) => ({ item }))} />
    </Section>
  );
}
