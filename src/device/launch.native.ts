import { sweepExports } from './files/files';
import { lostShots } from './photo/lostShots.native';
import {
  sweepDecoderCopies,
  sweepDocumentCopies,
  sweepPickerCopies,
} from './photo/pickerCopies.native';

/** An installed app has all of its files already. */
export const readyOffline: (loading: Promise<void>) => Promise<void> = () => Promise.resolve();

/** Deletes the temporary files that a crash or a share left behind. */
export async function sweepLeftovers(): Promise<void> {
  sweepDecoderCopies();
  sweepDocumentCopies();
  await lostShots();
  sweepPickerCopies();
  await sweepExports();
}

/** Only a browser has tabs. */
export function browserTab(): { id: string; loadedPath: string } | null {
  return null;
}
