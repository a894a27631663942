export function WaitingBanner(): null {
  return null;
}
