import { randomUUID } from 'expo-crypto';

import type { Repair } from '@/data/connection';
import type { Database } from '@/data/ports/database';
import { createStore, type Store } from '@/data/store';
import { clock } from '@/device/clock';
import { reserve } from '@/device/database/reserve';
import { photoStore } from '@/device/photo/store';

import { isPremiumNow } from './entitlement';

/** Joins the device to the data. */
export function createDeviceStore(database: Database, repair?: Repair): Store {
  return createStore({
    database,
    repair,
    photos: photoStore,
    reserve,
    clock,
    newId: randomUUID,
    isPremium: isPremiumNow,
  });
}
