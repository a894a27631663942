import type { Day } from './day';

export const NOTE_LENGTH = 200;

export interface Outfit {
  date: Day;
  note: string;
  itemIds: string[];
}
