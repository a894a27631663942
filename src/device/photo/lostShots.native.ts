// Android may end the app while its camera is open. The camera still writes the photo, but the
// picker has forgotten that it asked. A note of what was there before tells which file is new.
import { File, Paths } from 'expo-file-system';

import type { Errand } from '@/data/ports/photoPicker';

import { holdCopy, listPickerCopies, shotFor } from './pickerCopies.native';

interface Note {
  errand: Errand;
  /** The copies that were there already. Those with an errand are shots still being read. */
  earlier: Record<string, Errand | null>;
}

export interface LostShot {
  errand: Errand;
  /** Null where only the screen is to come back. */
  copy: File | null;
}

const noteFile = (): File => new File(Paths.cache, 'open-camera.json');

function deleteNote(): void {
  const file = noteFile();
  if (file.exists) file.delete();
}

export async function whileCameraIsOpen<T>(errand: Errand, shoot: () => Promise<T>): Promise<T> {
  await lostShots();
  const earlier = Object.fromEntries(listPickerCopies().map((copy) => [copy.name, shotFor(copy)]));
  // A note that cannot be written must not keep the camera from opening.
  await noteFile()
    .write(JSON.stringify({ errand, earlier } satisfies Note))
    .catch(() => undefined);
  return shoot().finally(deleteNote);
}

async function findLostShots(): Promise<LostShot[]> {
  if (!noteFile().exists) return [];
  const note = JSON.parse(await noteFile().text().finally(deleteNote)) as Note;
  const shots: LostShot[] = [];
  for (const copy of listPickerCopies()) {
    const errand = copy.name in note.earlier ? note.earlier[copy.name] : note.errand;
    // The picker makes an empty file for the camera to fill.
    if (!errand || copy.size === 0) continue;
    holdCopy(copy, errand);
    shots.push({ errand, copy });
  }
  return [...shots, { errand: note.errand, copy: null }];
}

let found: Promise<LostShot[]> | undefined;

/** What the last run left, held against the sweep. It looks once, so takers empty the list. */
export function lostShots(): Promise<LostShot[]> {
  // A note that was cut short is from before the camera opened.
  return (found ??= findLostShots().catch(() => []));
}
