import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { CalendarScreen } from '@/features/calendar/CalendarScreen';
import { TabScope } from '@/features/shell/TabScope';

export default function CalendarRoute(): ReactElement {
  return (
    <TabScope title={t`Calendar`}>
      <CalendarScreen />
    </TabScope>
  );
}
