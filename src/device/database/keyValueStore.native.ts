import { Storage } from 'expo-sqlite/kv-store';

import type { KeyValueStore } from '@/data/ports/keyValueStore';

export const keyValueStore: KeyValueStore = Storage;
