import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { editItems, retagItems } from '@/data/items/bulkCommands';
import { setFavorite } from '@/data/items/commands';
import type { Store } from '@/data/store';
import { isActive, type Item } from '@/domain/item/item';
import { AvailabilityButtons } from '@/parts/availability/AvailabilityButtons';
import { ArchiveSheet } from '@/parts/item/ArchiveSheet';
import { handItems } from '@/parts/item/handedItems';
import { useItemDeletion } from '@/parts/item/useItemDeletion';
import { useArchiving } from '@/state/useArchiving';
import { useCommand } from '@/state/useCommand';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text, type Tone } from '@/ui/Text';
import { RADIUS, space, TOUCH_TARGET } from '@/ui/theme';
import { toast, useClearOfToast } from '@/ui/toast';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

import { EditSheet } from './EditSheet';
import { RetagSheet } from './RetagSheet';

interface BulkActionsProps {
  items: Item[];
  onDone: () => void;
}

/** What can be done to the selected items. Each action is one transaction. */
export function BulkActions({ items, onDone }: BulkActionsProps): ReactElement {
  const command = useCommand();
  const { archive, bringBack } = useArchiving();
  const deleteItems = useItemDeletion();
  const [sheet, setSheet] = useState<'tags' | 'edit' | 'archive' | null>(null);
  useClearOfToast();
  const close = (): void => setSheet(null);
  const disabled = items.length === 0;
  const active = items.filter(isActive);
  const areArchived = !disabled && active.length === 0;
  const areFavorites = !disabled && items.every((item) => item.favorite);

  async function apply(change: (store: Store, ids: string[]) => Promise<void>): Promise<void> {
    const ids = items.map((item) => item.id);
    if (!(await command.run((store) => change(store, ids))).ok) return;
    close();
    const count = ids.length;
    toast(plural(count, { one: 'Updated # item', other: 'Updated # items' }));
    onDone();
  }

  function fillIn(): void {
    handItems('/fill-in', items);
    router.push('/fill-in');
  }

  async function finishAfter(action: Promise<boolean>): Promise<void> {
    if (!(await action)) return;
    close();
    onDone();
  }

  return (
    <Column gap="sm">
      <AvailabilityButtons isSelection items={items} onMoved={onDone} />
      <Row gap="none" wrap>
        <Action
          label={t`Edit`}
          icon={Pencil}
          disabled={disabled}
          onPress={() => setSheet('edit')}
        />
        <Action label={t`Fill in`} icon={ListChecks} disabled={disabled} onPress={fillIn} />
        <Action
          label={t({ message: 'Tag', context: 'verb' })}
          icon={Tag}
          disabled={disabled}
          onPress={() => setSheet('tags')}
        />
        <Action
          label={areFavorites ? t`Unfavorite` : t({ message: 'Favorite', context: 'verb' })}
          icon={areFavorites ? HeartOff : Heart}
          disabled={disabled}
          onPress={() => apply((store, ids) => setFavorite(store, ids, !areFavorites))}
        />
        <Action
          label={
            areArchived
              ? t({ message: 'Return', context: 'to the wardrobe' })
              : t({ message: 'Archive', context: 'verb' })
          }
          icon={areArchived ? ArchiveRestore : Archive}
          disabled={disabled}
          onPress={() => (areArchived ? finishAfter(bringBack(items)) : setSheet('archive'))}
        />
        <Action
          label={t`Delete`}
          icon={Trash}
          tone="danger"
          disabled={disabled}
          onPress={() => finishAfter(deleteItems(items))}
        />
      </Row>
      {sheet === 'tags' && (
        <RetagSheet
          items={items}
          onApply={(changes) => apply((store, ids) => retagItems(store, ids, changes))}
          onClose={close}
        />
      )}
      {sheet === 'edit' && (
        <EditSheet
          items={items}
          onApply={(changes) => apply((store, ids) => editItems(store, ids, changes))}
          onClose={close}
        />
      )}
      {sheet === 'archive' && (
        <ArchiveSheet
          // Items that are archived already keep their reason and date.
          onChoose={(reason) => finishAfter(archive(active, reason))}
          onClose={close}
        />
      )}
    </Column>
  );
}

function Action({
  icon,
  tone,
  ...props
}: Omit<TouchableProps, 'children'> & { icon: LucideIcon; tone?: Tone }): ReactElement {
  return (
    <Touchable style={styles.action} {...props}>
      <Icon icon={icon} tone={tone} size={22} />
      <Text variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Six labels share one line, as in the tab bar.
  label: { fontSize: 13, lineHeight: 18 },
  action: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    gap: space.xs,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
