import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { countWaiting } from '@/data/waiting/reads';
import { countOf } from '@/domain/text';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useSignal } from '@/ui/signal';

import { intakeState } from './photoIntake';

export function WaitingBanner(): ReactElement | null {
  const count = useRead(['waiting-count'], countWaiting, { areas: ['waiting'] });
  const { missed } = useSignal(intakeState);
  const facts = [
    ...(count ? [`${countOf(count, 'garment')} waiting to be saved`] : []),
    ...(missed.length > 0 ? [`${countOf(missed.length, 'photo')} to pick again`] : []),
  ];
  if (facts.length === 0) return null;
  return (
    <Notice icon={Images} message={facts.join(', ')}>
      <Button label="Review" variant="quiet" onPress={() => router.push('/add-many')} />
    </Notice>
  );
}
