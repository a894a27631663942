import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { InsightsScreen } from '@/features/insights/InsightsScreen';
import { TabScope } from '@/features/shell/TabScope';

export default function InsightsRoute(): ReactElement {
  return (
    <TabScope title={t`Insights`}>
      <InsightsScreen />
    </TabScope>
  );
}
