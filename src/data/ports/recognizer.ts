import type { Analysis } from '@/domain/recognition/analysis';
import type { Outline } from '@/domain/recognition/network';

/** The model on this device. Photos are JPEG bytes. A call rejects if the runtime cannot load. */
export interface Recognizer {
  /** Null if the bytes are no picture. */
  analyze(thumb: Uint8Array): Promise<Analysis | null>;
  /** A 4:5 PNG of the garment alone, centered. `outline` comes from the same photo's analysis. */
  liftOut(full: Uint8Array, outline: Outline): Promise<Uint8Array>;
}
