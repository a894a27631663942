import { Platform } from 'react-native';

/** A phone set to a right-to-left language swaps `left` and `right`, but not a photo's sides. */
export const UNMIRRORED = Platform.select({ native: { direction: 'ltr' } as const });
