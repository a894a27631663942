import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/state/locale';
import { Button } from '@/ui/Button';
import { List, ListRow, Section, type ListRowProps } from '@/ui/Card';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Sheet } from '@/ui/Sheet';

interface LongListProps<T> {
  title: string;
  footnote?: string;
  entries: readonly T[];
  /** How many are shown before "See all". */
  shown: number;
  rowFor: (entry: T) => ListRowProps;
}

/** A section with the first few rows of a list. The rest open in a sheet, however many they are. */
export function LongList<T>({
  title,
  footnote,
  entries,
  shown,
  rowFor,
}: LongListProps<T>): ReactElement | null {
  const format = useFormat();
  const [isOpen, setOpen] = useState(false);
  if (entries.length === 0) return null;

  const renderCell = ({ entry }: { entry: T }): ReactElement => {
    const { onPress, ...row } = rowFor(entry);
    const leave = (): void => {
      setOpen(false);
      onPress?.();
    };
    // A row that is no button takes the focus by itself, so that the keyboard can scroll the list.
    return (
      <View tabIndex={onPress ? undefined : 0}>
        <ListRow {...row} onPress={onPress && leave} />
      </View>
    );
  };
  const count = format.number(entries.length);
  return (
    <Section
      title={title}
      footnote={footnote}
      action={
        entries.length > shown && (
          <Button label={t`See all ${count}`} variant="quiet" onPress={() => setOpen(true)} />
        )
      }
    >
      <List>
        {entries.slice(0, shown).map((entry, index) => (
          <ListRow key={index} {...rowFor(entry)} />
        ))}
      </List>
      {isOpen && (
        <Sheet title={title} scroll={false} onClose={() => setOpen(false)}>
          <VirtualGrid
            columns={1}
            data={entries.map((entry, index) => ({ id: String(index), entry }))}
            renderCell={renderCell}
          />
        </Sheet>
      )}
    </Section>
  );
}
