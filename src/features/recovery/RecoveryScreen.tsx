export function RecoveryScreen(_: { error: unknown; onRetry: () => void }): null {
  return null;
}
