import { type } from 'arktype';

import { poseRule } from '@/domain/canvas/poseInput';
import { ARCHIVE_REASONS, AVAILABILITIES } from '@/domain/item/choices';
import { FIELD_NAMES, FIELDS } from '@/domain/item/fields';
import { itemRules } from '@/domain/item/input';
import { tagNameRule } from '@/domain/item/tagInput';
import { MOST_CHANGES } from '@/domain/outfit/changes';
import { COLLECTION_KINDS } from '@/domain/outfit/collection';
import { collectionNameRule } from '@/domain/outfit/collectionInput';
import { noteRule } from '@/domain/outfit/input';
import { WISH_FIELDS } from '@/domain/shop/wish';
import { lineRule, tripRules } from '@/domain/trip/input';
import { calendarDay } from '@/domain/validate';

import { AUTOMATIC_CUT_OUTS, CURRENCY } from '../preferences';
import { timestamp } from './format';

const id = type(/^[A-Za-z0-9][\w-]{0,63}$/);
const flag = type('0 | 1');
const text = type('string');
const json = type('string.json.parse');

/** Text that holds JSON of a given shape. The column keeps the text. */
const jsonOf = (shape: type.Any) =>
  text.narrow((stored, ctx) => shape.allows(json(stored)) || ctx.mustBe(shape.description));

const fieldColumns = FIELD_NAMES.map((name): [string, type.Any] => {
  const { type: fieldType, column } = FIELDS[name];
  if (fieldType === 'flag') return [column, flag];
  return [column, fieldType === 'choices' ? jsonOf(itemRules[name]) : itemRules[name]];
});

const inChanges = type('number.integer > 0').lessThan(2 ** MOST_CHANGES);
const wears = itemRules.earlierWears;

const garmentColumns = {
  ...Object.fromEntries(fieldColumns),
  photo_fingerprint: text.or('null'),
  wants_cut_out: flag,
  import_key: text.or('null'),
  file_name: text,
  sheet_id: text,
  sheet_names: jsonOf(type('string[]')),
  stated_wears: jsonOf(type({ '[string]': { count: wears, until: calendarDay, undated: wears } })),
  archive_reason: type.enumerated(...ARCHIVE_REASONS, null),
  archived_on: calendarDay.or('null'),
  sale_cents: itemRules.priceCents,
  sale_currency: itemRules.currency.or('null'),
  availability: type.enumerated(...AVAILABILITIES),
  stored_in: itemRules.place,
  import_marks: jsonOf(type({ '[string]': text })),
  created_at: timestamp,
};

/** The rule for each column of each table that a backup holds. Parents come before children. */
export const BACKUP_TABLES = {
  items: {
    id,
    ...garmentColumns,
    photo_id: id,
    original_photo_id: id.or('null'),
    status: type("'active' | 'archived'"),
    away_since: calendarDay.or('null'),
    is_sample: flag,
    sample_wears: itemRules.earlierWears.or('null'),
    updated_at: timestamp,
  },
  more_photos: { item_id: id, position: type('number.integer >= 0'), photo_id: id },
  tags: { id, name: tagNameRule, folded_name: text, is_sample: flag, created_at: timestamp },
  item_tags: { item_id: id, tag_id: id },
  outfits: { id, date: calendarDay, note: noteRule, is_sample_note: flag, created_at: timestamp },
  outfit_items: {
    outfit_id: id,
    item_id: id,
    is_sample_wear: flag,
    in_changes: inChanges,
  },
  day_photos: { date: calendarDay, photo_id: id, created_at: timestamp },
  plans: { date: calendarDay, note: noteRule, is_sample: flag, created_at: timestamp },
  plan_items: { date: calendarDay, item_id: id },
  collections: {
    id,
    kind: type.enumerated(...COLLECTION_KINDS),
    name: collectionNameRule,
    is_sample: flag,
    created_at: timestamp,
  },
  collection_items: {
    collection_id: id,
    item_id: id,
    packed: flag,
    pose: jsonOf(poseRule).or('null'),
  },
  look_tags: { collection_id: id, tag_id: id },
  trips: {
    collection_id: id,
    starts_on: tripRules.startsOn,
    days: tripRules.days,
    weather: tripRules.weather,
    occasions: jsonOf(tripRules.occasions),
  },
  trip_items: { collection_id: id, item_id: id, slot: id, is_proposed: flag },
  trip_lines: {
    id,
    collection_id: id,
    position: type('number.integer >= 0'),
    text: lineRule,
    packed: flag,
  },
  kept_items: { item_id: id, kept_on: calendarDay },
  waiting_items: {
    id,
    ...garmentColumns,
    photo_id: id.or('null'),
    cut_out_id: id.or('null'),
    category: itemRules.category.or('null'),
    color_chosen: flag,
    kind_chosen: flag,
    pattern_chosen: flag,
    category_from_name: flag,
    color_from_name: flag,
    tag_names: jsonOf(type('string[]')),
  },
  waiting_wears: { entry_id: id, date: calendarDay, in_changes: inChanges, note: noteRule },
  wishes: {
    id,
    ...Object.fromEntries(WISH_FIELDS.map((name) => [FIELDS[name].column, itemRules[name]])),
    photo_id: id,
    original_photo_id: id.or('null'),
    photo_fingerprint: text.or('null'),
    wants_cut_out: flag,
    ask_on: calendarDay.or('null'),
    passed_on: calendarDay.or('null'),
    is_sample: flag,
    created_at: timestamp,
  },
  settings: {
    key: type.enumerated(CURRENCY.key, AUTOMATIC_CUT_OUTS.key),
    value: jsonOf(itemRules.currency.or('boolean | null')),
  },
};

export type BackupTable = keyof typeof BACKUP_TABLES;
export const BACKUP_TABLE_NAMES = Object.keys(BACKUP_TABLES) as BackupTable[];

/** Empties what belongs to the device or is derived from photos. */
export const CLEAR_DEVICE_DATA = `
  DELETE FROM device_state;
  DELETE FROM photo_trash;
  DELETE FROM photo_descriptors;
  UPDATE waiting_items SET guesses = NULL`;
