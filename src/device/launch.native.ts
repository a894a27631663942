import { sweepExports } from './files';
import {
  sweepDecoderCopies,
  sweepDocumentCopies,
  sweepPickerCopies,
} from './photo/pickerCopies.native';

/** An installed app has all of its files already. */
export function readyOffline(): Promise<void> {
  return Promise.resolve();
}

/** Deletes the temporary files that a crash or a share left behind. */
export async function sweepLeftovers(): Promise<void> {
  sweepPickerCopies();
  sweepDecoderCopies();
  sweepDocumentCopies();
  await sweepExports();
}
