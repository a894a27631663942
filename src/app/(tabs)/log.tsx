import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { LogScreen } from '@/features/log/LogScreen';
import { TabScope } from '@/features/shell/TabScope';

export default function LogRoute(): ReactElement {
  return (
    <TabScope title={t`Log`}>
      <LogScreen />
    </TabScope>
  );
}
