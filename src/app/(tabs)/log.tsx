import type { ReactElement } from 'react';

import { LogScreen } from '@/features/log/LogScreen';
import { TabScope } from '@/features/shell/TabScope';

export default function LogRoute(): ReactElement {
  return (
    <TabScope title="Log">
      <LogScreen />
    </TabScope>
  );
}
