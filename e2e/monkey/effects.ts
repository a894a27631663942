import type { StoredRows } from '../support/storedRows';

type Row = StoredRows[string][number];

/** The device's own tables hold drafts and caches, which any step may write. */
const UNWATCHED = ['device_state', 'photo_trash', 'photo_descriptors'];
/** These follow from other changes, or from work in the background. */
const INCIDENTAL = ['created_at', 'updated_at', 'guesses', 'wants_cut_out', 'cut_out_id'];

const keyOf = (row: Row): string =>
  JSON.stringify(
    row.id ??
      row.key ??
      Object.entries(row).filter(([column]) =>
        /^(?!photo).*_id$|position|^(date|slot)$/.test(column),
      ),
  );

/** Each stored change, as `+table` for a new row, `-table` for a removed one, or `table.column`. */
export function effectsBetween(before: StoredRows, after: StoredRows): string[] {
  return Object.keys(after)
    .filter((table) => !UNWATCHED.includes(table))
    .flatMap((table) => {
      const old = new Map(before[table]!.map((row) => [keyOf(row), row]));
      const effects = after[table]!.flatMap((row) => {
        const was = old.get(keyOf(row));
        old.delete(keyOf(row));
        if (!was) return `+${table}`;
        const isCutOut = was.wants_cut_out === 1 && row.original_photo_id === was.photo_id;
        const incidental = isCutOut ? [...INCIDENTAL, 'photo_id', 'original_photo_id'] : INCIDENTAL;
        return Object.keys(row)
          .filter((column) => !incidental.includes(column) && row[column] !== was[column])
          .map((column) => `${table}.${column}`);
      });
      return [...effects, ...[...old].map(() => `-${table}`)];
    });
}

const AVAILABILITY = /^items\.(availability|away_since|stored_in)$/;
const STANDING = /^items\.(status|archive|sale_|availability|away_since|stored_in)/;
const ADDED_WEARS = /^(\+outfits|\+outfit_items|outfits\.note|outfit_items\.in_changes|-plan.*)$/;
const ANY_WEARS = /outfit|^-plan|day_photos/;
const PLANS = /^.?plan/;
const FIELDS = /^items\.(?!status|archive|photo|original)/;
const TIDIED = /^items\.(kind|color|pattern|(original_)?photo_id)$/;
const NEW_TAG = /^\+tags$/;

/** What a control asks for, by `path | dialog's title | control's name`. All else asks for nothing. */
const REQUESTS: [control: RegExp, ...effects: RegExp[]][] = [
  [/^\/item\/new .*\| Save( and add another)?$/, /^\+(items|item_tags|more_photos)$/, NEW_TAG],
  [/^\/item\/.*\/edit .*\| Save$/, /^items\.(?!status|archive)|item_tags|more_photos/, NEW_TAG],
  [/\| Add tag$/, NEW_TAG],
  [/^\/tags .*\| (Back|Rename|Delete)$/, /tag/],
  [/\| (Unf|F)avorite$/, /^items\.favorite$/],
  [/\| (Clean background|Use original photo)$/, /^items\.(original_)?photo_id$/],
  [/\| (Donated|Sold|Discarded|Return|Return to wardrobe)$/, STANDING],
  [/^\/declutter .*\| (Donate|Sell|Discard)$/, STANDING],
  [/^\/declutter .*\| (Keep|Take back “Keep”)$/, /kept_items/],
  [/\| (Put in the wash|Back at hand|Laundry done|Bring back)$/, AVAILABILITY],
  [/\| (Availability|Where does it go\?) \|/, AVAILABILITY],
  [/\| (It’s|All) donated$|\| What did (it|they) sell for\? \|/, STANDING],
  [/^\/(item\/[^/]+|declutter|log|calendar)? \| Keep your changes\? \| Keep$/, STANDING],
  [/^\/(item\/.*)? \| Delete .*\| Delete$/, /^-/],
  [/\| Tag \d+ items? \| Apply$/, /item_tags/, NEW_TAG],
  [/\| Edit \d+ items? \| Apply$|^\/ .*\| Keep$/, FIELDS, /item_tags/, NEW_TAG],
  [/^\/fill-in .*\| (Next|Previous|Done|Try again|Back)$/, FIELDS],
  [/^\/item\/[^/]+ \| [^|]+ \| /, FIELDS, /item_tags/, NEW_TAG],
  [/\| (Wore it today|Wear again today|Wear today|I wore this|Add to it)$/, ADDED_WEARS],
  [/^\/log .*\| (Save|Yes)$/, ADDED_WEARS],
  [/\| (Save plan|Remove plan|Plan the week|Undo)$|^\/log .*\| No$/, PLANS],
  [/\| (Add a photo|Change the photo|Remove this photo\?) \|/, /day_photos/],
  [
    /^\/outfit\/.*\| Save$|\| Replace$|\| Move to which day|^\/calendar .*\| (Delete|Add to it)$/,
    ANY_WEARS,
  ],
  [/\| Undo$/, ANY_WEARS, STANDING, /kept_items/],
  [/\| (Keep as a look \| Keep|Name this capsule \| Save|New .* \| Create)$/, /^\+collection/],
  [/^\/looks\/.*\| Save$/, /collection|^\+look_tags$/],
  [/^\/collections\/.*\| (Done|Keep|Delete)$/, /look_tags/, NEW_TAG],
  [/^\/collections\/.*\| (?!Wear today)/, /collection|trip|plan/],
  [/\| Undo$/, /collection|trip/],
  [/^\/add-many .*\| Save all$/, /^-waiting_items$|^\+(items|item_tags)$/, NEW_TAG],
  [
    /^\/add-many .*\| (Done|Next|Keep|Remove|That’s right|Choose (from gallery|another)|.*\?)$/,
    /waiting_items/,
    NEW_TAG,
  ],
  [
    /^\/(tags|log|calendar|capsule|collections|outfit).*\| Keep your changes\? \| Keep$/,
    /tag|collection/,
  ],
  [/^\/tidy .*\| (Tidy \d+ items?|Undo last tidy)$|\| Undo$/, TIDIED],
  [/^\/similar .*\| (Add to wishlist|Ask me in 30 days)$/, /^\+wishes$/],
  [
    /\| (Not buying it|Ask me in 30 days|Don’t ask me|Yes, keep it|Put back on the wishlist|Undo)$/,
    /^wishes\.(ask|passed)_on$/,
  ],
  [/^\/wishlist\/.*\| (Save|Keep)$/, /^wishes\.(?!ask|passed|photo|original)/],
  [/^\/wishlist\/.*\| Delete$|^\/item\/new .*\| Save( and add another)?$/, /^-wishes$/],
  [/\| Mend edge \| Done$/, /^items\.photo_id$/],
  [/\| Cut out new photos$/, /settings/],
  [/^\/settings \| Currency \|/, /settings/],
];

export function effectsAskedBy(control: string): RegExp[] {
  return REQUESTS.flatMap(([pattern, ...effects]) => (pattern.test(control) ? effects : []));
}
