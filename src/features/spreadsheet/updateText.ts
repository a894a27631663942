import { plural, t } from '@lingui/core/macro';

import type { RowsImported } from '@/data/spreadsheet/commands';
import type { Format } from '@/domain/format';
import type { Garment } from '@/domain/matching/garment';
import type { SheetColumn } from '@/domain/spreadsheet/exports';
import type { KnownGarment, ValueName } from '@/domain/spreadsheet/updates/known';
import type { Update } from '@/domain/spreadsheet/updates/update';
import { fieldText } from '@/parts/item/fieldText';
import { availabilityLabel } from '@/text/availability';
import { itemName } from '@/text/itemName';
import { commaList, sentences } from '@/text/lists';
import { columnLabel, SHEET_WORDS } from '@/text/sheetWords';

import { clipped } from './previewText';

export function garmentName(garment: Garment): string {
  return itemName({ ...garment, category: garment.category ?? 'other' });
}

function shown(garment: KnownGarment, name: ValueName, format: Format): [SheetColumn, string] {
  const { archivedOn, saleCents, saleCurrency, currency } = garment;
  switch (name) {
    case 'earlierWears':
      return [name, format.number(garment.earlierWears + garment.tally.days.length)];
    case 'favorite':
      return [name, SHEET_WORDS.flag(garment.favorite)];
    case 'tagNames':
      return ['tags', commaList(garment.tagNames)];
    case 'archiveReason':
      return ['status', SHEET_WORDS.status(garment.archiveReason)];
    case 'archivedOn':
      return ['removedOn', archivedOn === null ? '' : format.day(archivedOn)];
    case 'saleCents':
    case 'saleCurrency':
      return [
        'salePrice',
        saleCents === null ? '' : format.money(saleCents, saleCurrency ?? currency),
      ];
    case 'availability':
      return [name, availabilityLabel(garment.availability)];
    case 'storedIn':
      return [name, garment.storedIn];
    default:
      return [name, fieldText(garment, name, format)];
  }
}

/** "Price: $40.00 → $45.00", for each value that changes. */
export function changeLines({ garment, next, changed }: Update, format: Format): string[] {
  const none = t({ message: 'none', context: 'an empty value' });
  const lines = changed.map((one) => {
    const name = one === 'currency' && next.priceCents !== null ? 'priceCents' : one;
    const [column, old] = shown(garment, name, format);
    const field = columnLabel(column);
    const [before, after] = [clipped(old) || none, clipped(shown(next, name, format)[1]) || none];
    return t`${field}: ${before} → ${after}`;
  });
  return [...new Set(lines)];
}

export function importedText({ added, updated }: RowsImported): string {
  return sentences(
    updated > 0 && plural(updated, { one: 'Updated # garment.', other: 'Updated # garments.' }),
    added > 0 &&
      plural(added, { one: '# new garment is waiting.', other: '# new garments are waiting.' }),
  );
}
