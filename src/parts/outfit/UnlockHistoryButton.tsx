import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { requestUnlock } from '@/state/unlock';
import { Button } from '@/ui/Button';

export function UnlockHistoryButton(): ReactElement {
  return (
    <Button
      label={t`Unlock older days`}
      icon={Lock}
      variant="secondary"
      onPress={() => requestUnlock('history')}
    />
  );
}
