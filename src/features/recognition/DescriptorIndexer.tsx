export function DescriptorIndexer(): null {
  return null;
}
