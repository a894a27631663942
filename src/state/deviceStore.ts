import { randomUUID } from 'expo-crypto';

import type { Repair } from '@/data/connection';
import type { Database } from '@/data/ports/database';
import { openStore, type Store } from '@/data/store';
import { clock } from '@/device/clock';
import { reserve } from '@/device/database/reserve';
import { photoStore } from '@/device/photo/store';

import { isPremiumNow } from './entitlement';

/** Joins the device to the data. */
export function openDeviceStore(database: Database, repair?: Repair): Promise<Store> {
  return openStore({
    database,
    repair,
    photos: photoStore,
    reserve,
    clock,
    newId: randomUUID,
    isPremium: isPremiumNow,
  });
}
