import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { countWaiting } from '@/data/waiting/reads';
import { countOf } from '@/domain/text';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

export function WaitingBanner(): ReactElement | null {
  const count = useRead(['waiting-count'], countWaiting, { areas: ['waiting'] });
  if (!count) return null;
  return (
    <Notice icon={Images} message={`${countOf(count, 'garment')} waiting to be saved`}>
      <Button label="Review" variant="quiet" onPress={() => router.push('/add-many')} />
    </Notice>
  );
}
