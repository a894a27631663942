/** Small values kept outside the wardrobe's database, so outside backups and "Delete all data". */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}
