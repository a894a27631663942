import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';

import { TOUCH_TARGET } from '@/ui/theme';

import type { BulkBarProps } from './BulkBar';

// The commands behind the bar are too heavy for the Wardrobe's launch.
const BulkBar = lazy(async () => ({ default: (await import('./BulkBar')).BulkBar }));

export function BulkActions(props: BulkBarProps): ReactElement {
  return (
    <Suspense fallback={<View style={{ height: TOUCH_TARGET }} />}>
      <BulkBar {...props} />
    </Suspense>
  );
}
