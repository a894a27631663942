import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import type { ReactElement } from 'react';

import { ListRow } from '@/ui/Card';

export function TidyRow(): ReactElement {
  return (
    <ListRow
      title={t`Tidy my closet`}
      detail={t`Cut out photos and fill in blanks`}
      icon={BrushCleaning}
      onPress={() => router.push('/tidy')}
    />
  );
}
