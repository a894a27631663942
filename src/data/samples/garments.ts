import type { Category, Color } from '@/domain/item/choices';

export const SAMPLE_TAGS = ['work', 'weekend', 'evening'] as const;
export type SampleTag = (typeof SAMPLE_TAGS)[number];

export interface SampleGarment {
  name: string;
  category: Category;
  color: Color;
  brand: string;
  size: string;
  /** In whole dollars, or any currency of about that worth. */
  price: number;
  tags: readonly SampleTag[];
  favorite?: boolean;
  earlierWears?: number;
  /** For a recent purchase. The others were cataloged before the first outfit. */
  addedDaysAgo?: number;
}

/** In the order of the grid. Each key names a photo. The brands are made up. */
// prettier-ignore
const GARMENTS = {
  wrapDress: { name: 'Floral wrap dress', category: 'dress', color: 'red', brand: 'Maison Ivy', size: 'S', price: 128, tags: ['weekend', 'evening'], addedDaysAgo: 4 },
  trench: { name: 'Trench coat', category: 'outerwear', color: 'beige', brand: 'Alder Row', size: 'M', price: 260, tags: ['work'], favorite: true, earlierWears: 30 },
  breton: { name: 'Breton top', category: 'top', color: 'blue', brand: 'Port Sel', size: 'M', price: 48, tags: ['weekend'], favorite: true, earlierWears: 12 },
  cardigan: { name: 'Mustard cardigan', category: 'top', color: 'yellow', brand: 'Fell & Fold', size: 'M', price: 85, tags: ['weekend'] },
  jeans: { name: 'Straight jeans', category: 'bottom', color: 'blue', brand: 'Loom Nine', size: '28', price: 98, tags: ['weekend'], favorite: true, earlierWears: 40 },
  boots: { name: 'Chelsea boots', category: 'shoes', color: 'brown', brand: 'Tanner Lane', size: '8', price: 190, tags: ['work'], favorite: true },
  oxford: { name: 'Oxford shirt', category: 'top', color: 'blue', brand: 'Alder Row', size: 'M', price: 68, tags: ['work'] },
  tote: { name: 'Leather tote', category: 'bag', color: 'brown', brand: 'Tanner Lane', size: '', price: 175, tags: ['work'] },
  skirt: { name: 'Pleated skirt', category: 'bottom', color: 'green', brand: 'Maison Ivy', size: 'S', price: 79, tags: ['work', 'evening'] },
  sneakers: { name: 'Court sneakers', category: 'shoes', color: 'white', brand: 'Port Sel', size: '8', price: 95, tags: ['weekend'] },
  denimJacket: { name: 'Denim jacket', category: 'outerwear', color: 'blue', brand: 'Loom Nine', size: 'M', price: 110, tags: ['weekend'] },
  blouse: { name: 'Silk blouse', category: 'top', color: 'pink', brand: 'Maison Ivy', size: 'S', price: 115, tags: ['work', 'evening'] },
  scarf: { name: 'Tartan scarf', category: 'accessory', color: 'red', brand: 'Fell & Fold', size: '', price: 45, tags: [] },
  sweater: { name: 'Cable-knit sweater', category: 'top', color: 'red', brand: 'Fell & Fold', size: 'M', price: 120, tags: ['weekend'], favorite: true },
  trousers: { name: 'Wide-leg trousers', category: 'bottom', color: 'black', brand: 'Alder Row', size: 'M', price: 105, tags: ['work'] },
  slipDress: { name: 'Satin slip dress', category: 'dress', color: 'purple', brand: 'Maison Ivy', size: 'S', price: 145, tags: ['evening'] },
  crossbody: { name: 'Saddle bag', category: 'bag', color: 'green', brand: 'Tanner Lane', size: '', price: 135, tags: ['weekend', 'evening'] },
  puffer: { name: 'Puffer jacket', category: 'outerwear', color: 'orange', brand: 'Port Sel', size: 'M', price: 165, tags: ['weekend'] },
  blazer: { name: 'Check blazer', category: 'outerwear', color: 'gray', brand: 'Alder Row', size: 'M', price: 185, tags: ['work'] },
  tee: { name: 'Pocket tee', category: 'top', color: 'white', brand: 'Loom Nine', size: 'M', price: 24, tags: ['weekend'] },
  pumps: { name: 'Leather pumps', category: 'shoes', color: 'red', brand: 'Tanner Lane', size: '8', price: 140, tags: ['evening'] },
  hat: { name: 'Straw hat', category: 'accessory', color: 'beige', brand: 'Port Sel', size: '', price: 38, tags: ['weekend'] },
  turtleneck: { name: 'Merino turtleneck', category: 'top', color: 'black', brand: 'Fell & Fold', size: 'M', price: 75, tags: ['work', 'evening'] },
  shorts: { name: 'Linen shorts', category: 'bottom', color: 'beige', brand: 'Port Sel', size: 'M', price: 52, tags: ['weekend'] },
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
export function samplePriceCents({ price }: SampleGarment, currency: string): number {
  const [scale = 1] = CURRENCIES_BY_SCALE.find(([, codes]) => codes.includes(currency)) ?? [];
  return price * scale * 100;
}
