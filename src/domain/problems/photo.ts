/** Why a photo could not be had. `name` is its file's. */
export type PhotoProblem =
  | { code: 'photo-too-large'; name: string; megabytes: number }
  | { code: 'photo-too-many-pixels'; name: string; megapixels: number }
  | { code: 'not-a-photo'; name: string }
  | { code: 'photo-incomplete'; name: string }
  | { code: 'photo-format-unsupported'; name: string; format: string }
  | { code: 'photo-undecodable'; name: string }
  | { code: 'photo-needs-space'; name: string }
  | { code: 'photo-not-copied'; name: string }
  | { code: 'photo-not-downloaded'; name: string; from: 'icloud' | 'gallery' }
  /** An edited photo has no name. Without a detail, the tools themselves did not load. */
  | { code: 'imaging-failed'; name?: string; detail?: string }
  | { code: 'photo-file-missing' }
  | { code: 'photo-not-cleaned' }
  | { code: 'camera-not-opened' }
  | { code: 'no-camera' }
  | { code: 'picker-failed'; source: 'camera' | 'gallery'; detail?: string };
