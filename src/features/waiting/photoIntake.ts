import type { PickedPhoto } from '@/data/ports/photoPicker';
import type { Store } from '@/data/store';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { createIntake, IDLE_INTAKE, type Intake } from '@/data/waiting/intake';
import { readLocale } from '@/device/locale';
import { createSignal } from '@/ui/signal';

// The queue lives outside any screen, so photos keep arriving while the user looks elsewhere.
export const intakeState = createSignal(IDLE_INTAKE);
let intake: Intake | undefined;

/** `entryId` names the entry that the photo was taken for. */
export function takeIn(store: Store, photos: readonly PickedPhoto[], entryId?: string): void {
  intake ??= createIntake(async (incoming) => {
    await addWaitingPhotos(store, incoming, readLocale().currency);
    // Queues behind the list's refresh, so that a file's tile stays until its photo is there.
    await store.read(() => Promise.resolve());
  }, intakeState.set);
  void intake.add(photos, entryId);
}

export function cancelIntake(): void {
  intake?.cancel();
}

export function dismissIntakeFailures(): void {
  intake?.dismissFailures();
}
