/** A file that belongs to the user. */
export interface UserFile {
  name: string;
  buffer: Buffer;
}

export interface GalleryChoice {
  /** How long the picker copies after its screen has closed. */
  copyingMs?: number;
  /** Names of the photos that iOS fails to download from iCloud. */
  notDownloaded?: string[];
}

interface Answers {
  alert: { text: string; buttons: { label: string; press(): void }[] };
  camera: { shoot(jpeg: Buffer): void };
  gallery: {
    choose(photos: UserFile[], choice?: GalleryChoice): void;
    fail(message: string): void;
  };
  files: { choose(files: UserFile[]): void };
  /** Gives the chosen folder's path. */
  folder: { choose(): string };
  share: { send(): UserFile };
}

export type SystemScreenKind = keyof Answers;

/** Something that the system shows over the app, and the ways in which the user can answer it. */
export type SystemScreen<Kind extends SystemScreenKind = SystemScreenKind> = {
  [Each in Kind]: { kind: Each; cancel(): void } & Answers[Each];
}[Kind];
