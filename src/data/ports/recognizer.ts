import type { PhotoVariant } from '@/domain/photo/photo';
import type { Analysis } from '@/domain/recognition/analysis';

/** The model on this device. Photos are JPEG bytes. A call rejects if the runtime cannot load. */
export interface Recognizer {
  /** Null if the bytes are no picture. */
  analyze(thumb: Uint8Array): Promise<Analysis | null>;
  /** Whether the garment's mask passes the self-check. */
  canCutOut(thumb: Uint8Array): Promise<boolean>;
  /** The garment on a plain tile, or null where `canCutOut` is false. */
  cutOut(photo: Record<PhotoVariant, Uint8Array>): Promise<Uint8Array | null>;
}
