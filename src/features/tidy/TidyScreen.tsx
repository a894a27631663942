import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Screen } from '@/ui/Screen';

import { Progress } from './Progress';
import { Review } from './Review';
import { Start } from './Start';
import { useTidyStatus } from './useTidy';

export function TidyScreen(): ReactElement {
  const status = useTidyStatus();
  if (status && status.total > 0 && status.examined === status.total) return <Review />;
  return (
    <Screen title={t`Tidy my closet`}>
      {status && (status.total === 0 ? <Start /> : <Progress {...status} />)}
    </Screen>
  );
}
