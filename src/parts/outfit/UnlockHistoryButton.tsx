import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { requestUnlock } from '@/state/unlock';
import { Button } from '@/ui/Button';

export function UnlockHistoryButton(): ReactElement {
  return (
    <Button
      label="Unlock older days"
      icon={Lock}
      variant="secondary"
      onPress={() => requestUnlock('history')}
    />
  );
}
