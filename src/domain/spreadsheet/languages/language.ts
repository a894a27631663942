import type {
  ArchiveReason,
  Availability,
  Category,
  Color,
  Dressiness,
  Pattern,
  Source,
  Warmth,
} from '../../item/choices';
import type { BuiltInKind } from '../../item/kinds';
import type { SheetField } from '../fields';

/** `incoming` is ordered or wished for, and not owned yet. */
export type Standing = ArchiveReason | Availability | 'active' | 'incoming';
export type Option = Pattern | Warmth | Dressiness | Source | Standing;

export type Term =
  | 'yes'
  | 'no'
  /** Between two entries of a cell: "gray and green". */
  | 'and'
  /** Before a word that only describes a garment: "veste en jean". */
  | 'of'
  /** A cell that says it is empty. */
  | 'nothing'
  | 'noColor'
  | 'noKind'
  | 'free'
  /** Starts a row of sums. */
  | 'total'
  /** Makes a heading mean something else than it seems to: "Cost per wear". */
  | 'lookalike'
  // The rest are headings of wear logs.
  | 'date'
  | 'timestamp'
  | 'outfit'
  | 'change'
  | 'wears'
  | 'initial';

/**
 * What people write in a spreadsheet. In a list, spaces separate the words, an underscore joins a
 * phrase, and `roj{o,a}` stands for both endings. Case, accents and a plural's s do not matter.
 */
export interface Language {
  /** Where the noun stands in a name: "robe pull", "sweater dress", "Strickkleid". */
  noun: 'first' | 'last' | 'joined';
  /** Separated by commas, the surest first. The English ones are in the table of fields. */
  headings: Partial<Record<SheetField, string>>;
  terms: Record<Term, string>;
  /** Twelve lists, separated by commas. */
  months: string;
  weekdays: string;
  categories: Record<Category, string>;
  kinds: Partial<Record<BuiltInKind, string>>;
  /** Garments that have no built-in kind. */
  otherGarments: Partial<Record<Category, string>>;
  /** These name a garment only where no other word does: "Dress turtleneck" is a dress. */
  alsoDescribing: string;
  colors: Record<Color, string>;
  options: Record<Option, string>;
}
