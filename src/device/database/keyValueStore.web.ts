import type { KeyValueStore } from '@/data/ports/keyValueStore';

export const keyValueStore: KeyValueStore = {
  getItem: (key) => new Promise((resolve) => resolve(localStorage.getItem(key))),
  setItem: (key, value) => new Promise((resolve) => resolve(localStorage.setItem(key, value))),
};
