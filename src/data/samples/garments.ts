import type { ArchiveReason, Availability, Category, Color } from '@/domain/item/choices';
import { blankFields, fieldsOf, type GarmentFields } from '@/domain/item/fields';
import type { BuiltInKind } from '@/domain/item/kinds';

export const SAMPLE_TAGS = [/* i18n */ 'work', /* i18n */ 'weekend', /* i18n */ 'evening'] as const;
export type SampleTag = (typeof SAMPLE_TAGS)[number];

export interface SampleGarment extends Partial<GarmentFields> {
  name: string;
  category: Category;
  kind: BuiltInKind;
  color: Color;
  brand: string;
  size: string;
  /** In whole dollars, or any currency of about that worth. */
  price: number;
  tags: readonly SampleTag[];
  /** For a recent purchase. The others were cataloged before the first outfit. */
  addedDaysAgo?: number;
  /** For one that is owned but not at hand. */
  away?: { daysAgo: number; availability: Availability; storedIn?: string };
  /** For one that has left the wardrobe. `price` is what it sold for. */
  gone?: { daysAgo: number; reason: ArchiveReason; price?: number };
}

/** In the order of the grid. Each key names a photo. The brands are made up. */
// prettier-ignore
const GARMENTS = {
  wrapDress: { name: /* i18n */ 'Floral wrap dress', category: 'dress', kind: 'day-dress', color: 'red', brand: 'Maison Ivy', size: 'S', price: 128, tags: ['weekend', 'evening'], addedDaysAgo: 4, pattern: 'floral', warmth: 'light', source: 'new' },
  trench: { name: /* i18n */ 'Trench coat', category: 'outerwear', kind: 'trench-coat', color: 'beige', brand: 'Alder Row', size: 'M', price: 260, tags: ['work'], favorite: true, earlierWears: 30, source: 'second-hand', place: /* i18n */ 'Hall closet' },
  breton: { name: /* i18n */ 'Breton top', category: 'top', kind: 'long-sleeve', color: 'blue', brand: 'Port Sel', size: 'M', price: 48, tags: ['weekend'], favorite: true, earlierWears: 12, pattern: 'striped', moreColors: ['white'], source: 'new' },
  cardigan: { name: /* i18n */ 'Mustard cardigan', category: 'top', kind: 'cardigan', color: 'yellow', brand: 'Fell & Fold', size: 'M', price: 32, tags: ['weekend'], addedDaysAgo: 27, source: 'second-hand' },
  jeans: { name: /* i18n */ 'Straight jeans', category: 'bottom', kind: 'jeans', color: 'blue', brand: 'Loom Nine', size: '28', price: 98, tags: ['weekend'], favorite: true, earlierWears: 40, notes: /* i18n */ 'Wash cold, inside out.', source: 'new' },
  boots: { name: /* i18n */ 'Chelsea boots', category: 'shoes', kind: 'boots', color: 'brown', brand: 'Tanner Lane', size: '8', price: 190, tags: ['work'], favorite: true, source: 'new' },
  oxford: { name: /* i18n */ 'Oxford shirt', category: 'top', kind: 'shirt', color: 'blue', brand: 'Alder Row', size: 'M', price: 68, tags: ['work'], pattern: 'striped', source: 'new' },
  tote: { name: /* i18n */ 'Leather tote', category: 'bag', kind: 'tote', color: 'brown', brand: 'Tanner Lane', size: '', price: 175, tags: ['work'], source: 'gift' },
  skirt: { name: /* i18n */ 'Pleated skirt', category: 'bottom', kind: 'skirt', color: 'green', brand: 'Maison Ivy', size: 'S', price: 79, tags: ['work', 'evening'], dressiness: 'smart', source: 'second-hand' },
  sneakers: { name: /* i18n */ 'Court sneakers', category: 'shoes', kind: 'sneakers', color: 'white', brand: 'Port Sel', size: '8', price: 95, tags: ['weekend'], addedDaysAgo: 330, source: 'new' },
  denimJacket: { name: /* i18n */ 'Denim jacket', category: 'outerwear', kind: 'jacket', color: 'blue', brand: 'Loom Nine', size: 'M', price: 110, tags: ['weekend'], source: 'second-hand', addedDaysAgo: 250 },
  blouse: { name: /* i18n */ 'Silk blouse', category: 'top', kind: 'blouse', color: 'pink', brand: 'Maison Ivy', size: 'S', price: 115, tags: ['work', 'evening'], notes: /* i18n */ 'Hand wash only.', addedDaysAgo: 160, source: 'new', away: { daysAgo: 1, availability: 'wash' } },
  scarf: { name: /* i18n */ 'Tartan scarf', category: 'accessory', kind: 'scarf', color: 'red', brand: 'Fell & Fold', size: '', price: 45, tags: [], pattern: 'checked', source: 'gift', place: /* i18n */ 'Hall closet', away: { daysAgo: 6, availability: 'lent' } },
  sweater: { name: /* i18n */ 'Cable-knit sweater', category: 'top', kind: 'sweater', color: 'red', brand: 'Fell & Fold', size: 'M', price: 120, tags: ['weekend'], favorite: true, source: 'new' },
  trousers: { name: /* i18n */ 'Wide-leg trousers', category: 'bottom', kind: 'dress-pants', color: 'black', brand: 'Alder Row', size: 'M', price: 105, tags: ['work'], source: 'new' },
  slipDress: { name: /* i18n */ 'Satin slip dress', category: 'dress', kind: 'cocktail-dress', color: 'purple', brand: 'Maison Ivy', size: 'S', price: 145, tags: ['evening'], warmth: 'light', addedDaysAgo: 110, source: 'new', away: { daysAgo: 8, availability: 'to-sell' } },
  crossbody: { name: /* i18n */ 'Saddle bag', category: 'bag', kind: 'crossbody', color: 'green', brand: 'Tanner Lane', size: '', price: 135, tags: ['weekend', 'evening'], source: 'second-hand' },
  puffer: { name: /* i18n */ 'Puffer jacket', category: 'outerwear', kind: 'puffer', color: 'orange', brand: 'Port Sel', size: 'M', price: 165, tags: ['weekend'], place: /* i18n */ 'Hall closet', source: 'new' },
  blazer: { name: /* i18n */ 'Check blazer', category: 'outerwear', kind: 'blazer', color: 'gray', brand: 'Alder Row', size: 'M', price: 185, tags: ['work'], pattern: 'checked', source: 'second-hand' },
  tee: { name: /* i18n */ 'Pocket tee', category: 'top', kind: 't-shirt', color: 'white', brand: 'Loom Nine', size: 'M', price: 24, tags: ['weekend'], source: 'new' },
  pumps: { name: /* i18n */ 'Leather pumps', category: 'shoes', kind: 'heels', color: 'red', brand: 'Tanner Lane', size: '8', price: 140, tags: ['evening'], addedDaysAgo: 22, source: 'new' },
  hat: { name: /* i18n */ 'Straw hat', category: 'accessory', kind: 'hat', color: 'beige', brand: 'Port Sel', size: '', price: 38, tags: ['weekend'], warmth: 'light', away: { daysAgo: 8, availability: 'to-donate' } },
  turtleneck: { name: /* i18n */ 'Merino turtleneck', category: 'top', kind: 'turtleneck', color: 'black', brand: 'Fell & Fold', size: 'M', price: 75, tags: ['work', 'evening'], source: 'new' },
  shorts: { name: /* i18n */ 'Linen shorts', category: 'bottom', kind: 'shorts', color: 'beige', brand: 'Port Sel', size: 'M', price: 52, tags: ['weekend'], away: { daysAgo: 100, availability: 'stored', storedIn: /* i18n */ 'Under the bed' } },
  greenDress: { name: /* i18n */ 'Green tea dress', category: 'dress', kind: 'day-dress', color: 'green', brand: 'Maison Ivy', size: 'S', price: 96, tags: ['weekend'], pattern: 'floral', warmth: 'light', source: 'new', gone: { daysAgo: 20, reason: 'sold', price: 45 } },
  graySweater: { name: /* i18n */ 'Fisherman sweater', category: 'top', kind: 'sweater', color: 'gray', brand: 'Fell & Fold', size: 'M', price: 90, tags: ['weekend'], earlierWears: 55, source: 'new', gone: { daysAgo: 140, reason: 'donated' } },
  blackTote: { name: /* i18n */ 'Black work bag', category: 'bag', kind: 'tote', color: 'black', brand: 'Tanner Lane', size: '', price: 160, tags: ['work'], earlierWears: 20, source: 'new', gone: { daysAgo: 230, reason: 'sold', price: 85 } },
} satisfies Record<string, SampleGarment>;

export type SampleKey = keyof typeof GARMENTS;
export const SAMPLE_GARMENTS: Readonly<Record<SampleKey, SampleGarment>> = GARMENTS;
export const SAMPLE_KEYS = Object.keys(GARMENTS) as readonly SampleKey[];

const CURRENCIES_BY_SCALE = [
  [10, 'CNY CZK DKK EGP HKD MXN NOK SEK THB TRY TWD UAH ZAR'],
  [100, 'HUF INR ISK JPY KZT PHP PKR RUB'],
  [1000, 'ARS CLP COP IDR KRW NGN VND'],
] as const;

/** No exchange rate: it only keeps a coat from costing 260 yen. */
export function samplePriceCents(price: number, currency: string): number {
  const [scale = 1] = CURRENCIES_BY_SCALE.find(([, codes]) => codes.includes(currency)) ?? [];
  return price * scale * 100;
}

export function sampleFields(garment: SampleGarment, currency: string): GarmentFields {
  const priceCents = samplePriceCents(garment.price, currency);
  return fieldsOf({ ...blankFields(currency), ...garment, priceCents });
}
