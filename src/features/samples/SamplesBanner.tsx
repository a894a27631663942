export function SamplesBanner(): null {
  return null;
}
