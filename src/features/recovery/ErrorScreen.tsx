export function ErrorScreen(_: { error: Error; retry: () => Promise<void> }): null {
  return null;
}
