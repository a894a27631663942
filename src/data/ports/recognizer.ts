import type { PhotoVariant } from '@/domain/photo/photo';
import type { Analysis } from '@/domain/recognition/analysis';
import type { Outline } from '@/domain/recognition/network';

/** The model on this device. Photos are JPEG bytes. A call rejects if the runtime cannot load. */
export interface Recognizer {
  /** Null if the bytes are no picture. */
  analyze(thumb: Uint8Array): Promise<Analysis | null>;
  /** Whether the photo's analysis has an outline. */
  canCutOut(thumb: Uint8Array): Promise<boolean>;
  /** A JPEG of the garment on a plain tile, or null where `canCutOut` is false. */
  cutOut(photo: Record<PhotoVariant, Uint8Array>): Promise<Uint8Array | null>;
  /** A 4:5 PNG of the garment alone, centered. `outline` comes from the same photo's analysis. */
  liftOut(full: Uint8Array, outline: Outline): Promise<Uint8Array>;
}
