/** Storage that is kept occupied, to be given up when there is no other room left. */
export interface Reserve {
  /** Grows to at least this size. If it fails, it keeps what it got. */
  hold(bytes: number): Promise<void>;
  release(): Promise<void>;
}

/** A reserve is made of files of this size, so that a part of it can be held. */
export const RESERVE_FILE_BYTES = 1024 * 1024;
