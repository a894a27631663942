import { foldForSearch } from '../text';
import { LONGEST_VALUE } from './csv';

/** What a column can hold, under the heading that the export gives it. */
export const FIELD_LABELS = {
  name: 'Name',
  category: 'Category',
  color: 'Color',
  brand: 'Brand',
  size: 'Size',
  price: 'Price',
  currency: 'Currency',
  purchaseDate: 'Purchase date',
  tags: 'Tags',
  favorite: 'Favorite',
  wears: 'Wear count',
  status: 'Status',
  removedOn: 'Removed on',
  photo: 'Photo',
} as const;

export type SheetField = keyof typeof FIELD_LABELS;
export const SHEET_FIELDS = Object.keys(FIELD_LABELS) as SheetField[];

/** Headings as people write them, the surest first. */
const HEADINGS: Readonly<Record<SheetField, string>> = {
  name: 'name, item name, item, title, garment, piece, product, article, description, clothing, clothes, nom, nombre, nome, naam, artikel, bezeichnung',
  category:
    'category, type, kind, subcategory, sub category, group, section, categorie, categoria, kategorie, tipo, typ, art',
  color: 'color, colour, colors, colours, shade, couleur, farbe, colore, cor, kleur',
  brand: 'brand, designer, maker, label, make, manufacturer, marque, marke, marca, merk',
  size: 'size, taille, grosse, groesse, talla, taglia, tamanho, maat',
  price:
    'price, purchase price, price paid, paid, cost, amount, spent, prix, preis, precio, prezzo, preco, prijs',
  currency: 'currency, devise, wahrung, moneda, valuta',
  purchaseDate:
    'purchase date, date purchased, purchased, date acquired, acquired, bought, date, purchase, since, date d achat, kaufdatum, datum, fecha, data',
  tags: 'tags, tag, labels, keywords, etiquettes, etiquetas',
  favorite: 'favorite, favourite, fav, fave, starred, favori, favorit, favorito',
  wears: 'wear count, total wears, wears, times worn, counter, worn, uses, tally, wear',
  status: 'status',
  removedOn: 'removed on, date removed, archived on',
  photo: 'photo, image, picture, pic, img, filename, file, foto, bild',
};

/** Columns that look like one of ours and mean something else. */
const LOOKALIKES =
  /\b(per|cpw|last|first|sold|resale|retail|value|average|avg|goal|added|created|updated|modified|store|shop|id|notes?)\b/;

/** Lowercase words without accents or punctuation, one space apart. */
export function plainWords(text: string): string {
  return foldForSearch(text.replace(/['’]/g, ' '))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

function headingWords(heading: string): string {
  return plainWords(heading.slice(0, LONGEST_VALUE).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));
}

export function isLookalike(heading: string): boolean {
  return LOOKALIKES.test(headingWords(heading));
}

const PHRASES = SHEET_FIELDS.flatMap((field) =>
  HEADINGS[field].split(', ').map((phrase, rank) => ({
    field,
    rank,
    spaced: ` ${phrase} `,
    joined: ` ${phrase.replaceAll(' ', '')} `,
  })),
);

export const EXACT_HEADING = 2;

/** How surely a heading names each field: over 2 for a known heading, under 1 for one within it. */
export function headingScores(heading: string): Partial<Record<SheetField, number>> {
  const words = ` ${headingWords(heading)} `;
  const scores: Partial<Record<SheetField, number>> = {};
  if (LOOKALIKES.test(words)) return scores;
  for (const { field, rank, spaced, joined } of PHRASES) {
    const bonus = 0.3 - rank / 100;
    const isExact = words === spaced || words === joined;
    // "Item type" and "Brand name" are not names.
    const within = field === 'name' ? 0.2 : 0.6;
    if (isExact) scores[field] = EXACT_HEADING + bonus;
    else if (words.includes(spaced)) scores[field] ??= within + bonus;
  }
  return scores;
}
