export type StorageProblem =
  | { code: 'storage-full' }
  | { code: 'storage-failed'; detail: string }
  | { code: 'newer-format'; found: number; supported: number }
  | { code: 'wardrobe-replaced' }
  | { code: 'deletion-unfinished'; left: 'photos' | 'copies' };
