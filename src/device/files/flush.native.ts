import { requireNativeModule } from 'expo';

/** The native side is in modules/file-flush. */
interface FileFlush {
  flush(uris: string[]): Promise<void>;
}

/**
 * Resolves once these files and folders, which must exist, would survive a power cut. A file that
 * is new or deleted needs its folder flushed too.
 */
export function flushToDisk(entries: readonly { uri: string }[]): Promise<void> {
  return requireNativeModule<FileFlush>('FileFlush').flush(entries.map(({ uri }) => uri));
}
