import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { countWaiting } from '@/data/waiting/reads';
import { useRead } from '@/state/useRead';
import { commaList } from '@/text/lists';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { useSignal } from '@/ui/signal';

import { intakeState } from './photoIntake';

export function WaitingBanner(): ReactElement | null {
  const count = useRead(['waiting-count'], countWaiting, { areas: ['waiting'] });
  const missed = useSignal(intakeState).missed.length;
  const facts = [
    ...(count
      ? [
          plural(count, {
            one: '# garment waiting to be saved',
            other: '# garments waiting to be saved',
          }),
        ]
      : []),
    ...(missed > 0
      ? [plural(missed, { one: '# photo to pick again', other: '# photos to pick again' })]
      : []),
  ];
  if (facts.length === 0) return null;
  return (
    <Notice icon={Images} message={commaList(facts)}>
      <Button label={t`Review`} variant="quiet" onPress={() => router.push('/add-many')} />
    </Notice>
  );
}
