export function TrySamples(): null {
  return null;
}
