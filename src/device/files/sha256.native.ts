import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

export function sha256(bytes: Uint8Array): Promise<ArrayBuffer> {
  return digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
}
