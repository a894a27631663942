import { plural, t } from '@lingui/core/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { setCollectionItems } from '@/data/collections/commands';
import { addDays } from '@/domain/day';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf, itemsWithIds } from '@/domain/item/lookup';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { Collection } from '@/domain/outfit/collection';
import { outfitCount } from '@/domain/outfit/outfit';
import { MAX_TRIP_DAYS, proposePacking } from '@/domain/suggestions/packing';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useHabits } from '@/state/useHabits';
import { useCatalog } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { MAX_WIDTH, space } from '@/ui/theme';

const USUAL_TRIP_DAYS = 5;

function describe(listed: readonly Item[], added: readonly Item[], days: number): string {
  const outfits = outfitCount([...listed, ...added]);

  if (outfits === 0)
    return t`An outfit takes a top and a bottom, or a dress. Add some to your wardrobe.`;
  if (outfits < days)
    return t`Your whole wardrobe makes ${plural(outfits, { one: '# outfit', other: '# outfits' })}, so some days will repeat.`;
  if (added.length === 0)
    return t`The list already makes ${plural(outfits, { one: '# outfit', other: '# outfits' })}.`;
  const pieces = added.length;
  return listed.length > 0
    ? t`With ${plural(pieces, { one: '# more piece', other: '# more pieces' })} you have ${plural(outfits, { one: '# outfit', other: '# outfits' })}.`
    : t`With ${plural(pieces, { one: '# piece', other: '# pieces' })} you have ${plural(outfits, { one: '# outfit', other: '# outfits' })}.`;
}

interface PackForDaysSheetProps {
  list: Collection;
  onClose: () => void;
}

export function PackForDaysSheet({ list, onClose }: PackForDaysSheetProps): ReactElement {
  const [days, setDays] = useState(USUAL_TRIP_DAYS);
  const habits = useHabits(useCatalog(), addDays(useToday().day, 1));
  const { run, busy } = useCommand();
  const proposal = useMemo(() => {
    if (habits === undefined) return undefined;
    const listed = itemsWithIds(habits.itemsById, list.itemIds).filter(isActive);
    return { listed, added: inDressingOrder(proposePacking(habits, listed, days)) };
  }, [habits, list.itemIds, days]);
  const added = proposal?.added ?? [];

  const add = async (): Promise<void> => {
    const itemIds = [...list.itemIds, ...idsOf(added)];
    if ((await run((store) => setCollectionItems(store, list.id, itemIds))).ok) onClose();
  };
  return (
    <Sheet
      title={plural(days, { one: 'Pack for # day', other: 'Pack for # days' })}
      scroll={false}
      footer={
        <Button
          label={t`Add to the list`}
          busy={busy}
          disabled={added.length === 0}
          onPress={add}
        />
      }
      onClose={onClose}
    >
      <Column gap="xs" style={styles.controls}>
        <Row justify="center">
          <IconButton
            label={t`Fewer days`}
            repeats
            icon={Minus}
            disabled={days === 1}
            onPress={() => setDays(days - 1)}
          />
          <Text variant="display" center style={styles.days}>
            {days}
          </Text>
          <IconButton
            label={t`More days`}
            repeats
            icon={Plus}
            disabled={days === MAX_TRIP_DAYS}
            onPress={() => setDays(days + 1)}
          />
        </Row>
        <Text variant="detail" tone="muted" center aria-live="polite">
          {proposal && describe(proposal.listed, added, days)}
        </Text>
      </Column>
      <ItemGrid items={added} maxWidth={MAX_WIDTH.reading} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.md },
  days: { minWidth: 64 },
});
