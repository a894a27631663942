import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Shirt from 'lucide-react-native/icons/shirt';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { dayAt } from '@/domain/day';
import { recheckEntitlement, useEntitlement } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { List, ListRow, Section } from '@/ui/Card';

import { CallStatus } from './CallStatus';
import { describePlan } from './planStatus';
import { SELLER } from './seller';
import { useBillingCall } from './useBillingCall';

export function PlanSection(): ReactElement {
  const entitlement = useEntitlement();
  const today = useToday();
  const format = useFormat();
  const call = useBillingCall();

  const { isPremium, expiresAt } = entitlement;
  const end = SELLER.knowsExpiry && expiresAt !== null ? dayAt(expiresAt, today.timeZone) : null;
  const lastDay = end !== null && end >= today.day ? format.day(end) : null;

  const manage = (): Promise<void> =>
    call.start(async (service) => {
      await service.manageSubscription();
      // Apple's sheet closes without the app ever having left the front.
      void recheckEntitlement();
    });

  return (
    <Section title={t({ message: 'Plan', context: 'subscription' })}>
      <List>
        <ListRow
          testID="plan-status"
          icon={isPremium ? BadgeCheck : Shirt}
          {...describePlan(entitlement, lastDay)}
        />
        <ListRow
          title={isPremium ? t`Change plan` : t`Get Premium`}
          icon={isPremium ? ArrowLeftRight : Sparkles}
          onPress={() => router.push('/paywall')}
        />
        <ListRow title={t`Manage subscription`} icon={CreditCard} onPress={manage} />
      </List>
      <CallStatus state={call.state} onCancel={() => call.cancel()} />
    </Section>
  );
}
