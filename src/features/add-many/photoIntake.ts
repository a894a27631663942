import type { PickedPhoto } from '@/data/ports/photoPicker';
import type { Store } from '@/data/store';
import { createIntake, IDLE_INTAKE, releaseAll, type Intake } from '@/data/waiting/intake';
import { intakeStorage } from '@/data/waiting/unread';
import { readLocale } from '@/device/locale';
import { createSignal } from '@/ui/signal';

// The queue lives outside any screen, so photos keep arriving while the user looks elsewhere.
const intakes = new WeakMap<Store, Intake>();
export const intakeState = createSignal(IDLE_INTAKE);

/** Takes photos in for this store, until the function that it gives is called. */
export function openIntake(store: Store): () => void {
  const storage = intakeStorage(store, () => readLocale().currency);
  const intake = createIntake(storage, intakeState.set);
  intakes.set(store, intake);
  return () => {
    intakes.delete(store);
    intake.close();
  };
}

/** Undefined once the store's wardrobe has gone. */
export function intakeOf(store: Store): Intake | undefined {
  return intakes.get(store);
}

/** `entryId` names the entry that the photo was taken for. */
export function takeIn(store: Store, photos: readonly PickedPhoto[], entryId?: string): void {
  void (intakeOf(store)?.add(photos, entryId) ?? releaseAll(photos));
}
