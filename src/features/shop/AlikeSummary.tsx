import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { Alike } from '@/domain/shop/alike';
import { useFormat } from '@/state/locale';
import { sentences } from '@/text/lists';
import { Section } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { SeeItems } from './SeeItems';

function wearsText({ items, wears, neverWorn }: Alike): string {
  if (items.length === 0) return t`Nothing in your wardrobe is of this kind and color.`;
  if (items.length === 1) {
    return wears === 0
      ? t`You have not worn that one yet.`
      : plural(wears, {
          one: 'You have worn that one once.',
          other: 'You have worn that one # times.',
        });
  }
  if (wears === 0) return t`You have not worn them yet.`;
  return sentences(
    plural(wears, {
      one: 'They have # wear between them.',
      other: 'They have # wears between them.',
    }),
    neverWorn > 0 &&
      plural(neverWorn, { one: '# has not been worn yet.', other: '# have not been worn yet.' }),
  );
}

export function AlikeSummary({ alike }: { alike: Alike }): ReactElement {
  const format = useFormat();
  const count = alike.items.length;
  const title =
    count === 0
      ? t`You own nothing quite like it`
      : plural(count, { one: 'You own # like it', other: 'You own # like it' });
  const day = alike.lastWorn && format.day(alike.lastWorn);
  return (
    <Section
      title={title}
      action={count > 0 && <SeeItems label={t`See which`} title={title} items={alike.items} />}
    >
      <Text variant="detail" tone="muted">
        {sentences(wearsText(alike), day && t`The last wear was on ${day}.`)}
      </Text>
    </Section>
  );
}
