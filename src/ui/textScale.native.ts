import { useWindowDimensions } from 'react-native';

/** How much larger than normal the user has set text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}
