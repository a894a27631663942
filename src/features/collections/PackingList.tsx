import { plural, t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import { useState, type ReactElement } from 'react';

import { setPacked } from '@/data/collections/commands';
import type { Item } from '@/domain/item/item';
import type { Collection } from '@/domain/outfit/collection';
import { outfitCount } from '@/domain/outfit/outfit';
import { ItemRow } from '@/parts/item/ItemRow';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { List } from '@/ui/Card';
import { haptics } from '@/ui/haptics';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { ByCategory } from './ByCategory';
import { PackForDaysSheet } from './PackForDaysSheet';

// Each row runs its own command, so that quick ticks on several rows all count.
function PackingRow({ list, item }: { list: Collection; item: Item }): ReactElement {
  const { run } = useCommand();
  const isPacked = list.packedIds.includes(item.id);
  const tick = (): Promise<unknown> => {
    haptics.select();
    return run((store) => setPacked(store, list.id, [item.id], !isPacked));
  };
  return (
    <ItemRow
      item={item}
      role="checkbox"
      aria-checked={isPacked}
      trailing={
        <Icon
          icon={isPacked ? CircleCheck : Circle}
          tone={isPacked ? 'accent' : 'muted'}
          size={26}
        />
      }
      onPress={tick}
    />
  );
}

function headline(active: readonly Item[]): string {
  if (active.length === 0) return t`What are you taking?`;
  const [pieces, outfits] = [active.length, outfitCount(active)];
  return t`${plural(pieces, { one: '# piece makes', other: '# pieces make' })} ${plural(outfits, { one: '# outfit', other: '# outfits' })}`;
}

export function PackingList({ list, active }: { list: Collection; active: Item[] }): ReactElement {
  const [isProposing, setProposing] = useState(false);
  const { run } = useCommand();
  const packed = active.filter(({ id }) => list.packedIds.includes(id));
  return (
    <>
      <Column>
        <Text variant="title" level={2} aria-live="polite">
          {headline(active)}
        </Text>
        {active.length > 0 && (
          <ProgressBar label={t`Packed`} share={packed.length / active.length} />
        )}
        {active.length === 0 && (
          <Text
            variant="detail"
            tone="muted"
          >{t`Say how long you are away and get the fewest pieces that give a different outfit each day, or choose your own below.`}</Text>
        )}
        <Button
          label={t`Pack for a number of days`}
          icon={Luggage}
          variant={active.length === 0 ? 'primary' : 'secondary'}
          onPress={() => setProposing(true)}
        />
      </Column>
      <ByCategory items={active}>
        {(group) => (
          <List>
            {group.map((item) => (
              <PackingRow key={item.id} list={list} item={item} />
            ))}
          </List>
        )}
      </ByCategory>
      {packed.length > 0 && (
        <Button
          label={t`Untick everything`}
          variant="quiet"
          onPress={() => run((store) => setPacked(store, list.id, list.itemIds, false))}
        />
      )}
      {isProposing && <PackForDaysSheet list={list} onClose={() => setProposing(false)} />}
    </>
  );
}
