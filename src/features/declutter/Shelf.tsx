import type { ReactElement, ReactNode } from 'react';

import type { Item } from '@/domain/item/item';
import { ItemStrip } from '@/parts/item/ItemStrip';
import { useFormat } from '@/state/locale';
import { Section } from '@/ui/Card';

/** A strip draws all of its tiles at once. */
const MOST_SHOWN = 30;

interface ShelfProps {
  title: string;
  items: readonly Item[];
  action?: ReactNode;
}

export function Shelf({ title, items, action }: ShelfProps): ReactElement | null {
  const format = useFormat();
  if (items.length === 0) return null;
  return (
    <Section title={`${title} · ${format.number(items.length)}`} action={action}>
      <ItemStrip entries={items.slice(0, MOST_SHOWN).map((item) => ({ item }))} />
    </Section>
  );
}
