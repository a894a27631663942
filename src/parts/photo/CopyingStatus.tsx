import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Text } from '@/ui/Text';

/** Shows from the tap on, since a phone's pickers do not say when the choosing has ended. */
export function CopyingStatus({ many }: { many: boolean }): ReactElement {
  return (
    <Text variant="detail" tone="muted" center role="status" aria-live="polite">
      {many ? t`Copying your photos. A large pick can take a few minutes.` : t`Copying your photo…`}
    </Text>
  );
}
