import { sweepDecoderCopies, sweepPickerCopies } from './photo/pickerCopies.native';

/** The device's housekeeping. Call it once, as the app starts. */
export function tidyAtLaunch(): void {
  sweepPickerCopies();
  sweepDecoderCopies();
}
