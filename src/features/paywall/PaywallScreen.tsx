import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SUBSCRIPTIONS, type PlanId } from '@/domain/billing/entitlement';
import { useEntitlement } from '@/state/entitlement';
import { label } from '@/text/label';
import { sentences } from '@/text/lists';
import { Button, IconButton } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { goBack, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { Benefits } from './Benefits';
import { billingSummary, offerNote } from './offerText';
import { PaywallFooter } from './PaywallFooter';
import { PlanCard } from './PlanCard';
import { Rail } from './Rail';
import { CHANGING_PLAN, parseLock, reasonFor } from './reasons';
import { SamplesOffer } from './SamplesOffer';
import { SELLER } from './seller';
import { useCheckout } from './useCheckout';
import { useExit } from './useExit';
import { useSamplesInTheWay } from './useSamplesInTheWay';

/** Screen heights, at the normal text size, below which these would crowd out the plans. */
const ROOM_FOR = { rail: 740, pinnedFooter: 600 };

export function PaywallScreen(): ReactElement {
  const lock = parseLock(useLocalSearchParams().lock);
  // The plan at opening, so that the page does not change as it slides away after a purchase.
  const [{ plan: heldPlan, isPremium }] = useState(useEntitlement());
  const [planId, setPlanId] = useState<PlanId>(heldPlan === 'yearly' ? 'weekly' : 'yearly');
  const exit = useExit();
  const checkout = useCheckout(exit);
  const samples = useSamplesInTheWay(isPremium ? null : lock);
  const { height, fontScale } = useWindowDimensions();
  const room = height / fontScale;

  const reason = isPremium ? CHANGING_PLAN : reasonFor(lock);
  // A trial comes only with a new subscription.
  const offers = (checkout.offers ?? []).map((offer) =>
    isPremium ? { ...offer, trialDays: 0 } : offer,
  );
  const offerOf = (id: PlanId) => offers.find((offer) => offer.planId === id);

  const footer = (
    <PaywallFooter
      checkout={checkout}
      summary={billingSummary(SUBSCRIPTIONS[planId], offerOf(planId))}
      subscribe={{
        variant: samples ? 'secondary' : 'primary',
        disabled: planId === heldPlan,
        onPress: () => checkout.subscribe(planId),
      }}
    />
  );

  return (
    <Screen
      testID="paywall"
      kind="alone"
      title={t`Premium`}
      actions={<IconButton label={t`Close`} icon={X} onPress={goBack} />}
      footer={room >= ROOM_FOR.pinnedFooter && footer}
    >
      {samples !== undefined && (
        <Column gap="lg">
          {samples === 0 && room >= ROOM_FOR.rail && <Rail />}
          <Column gap="xs">
            <Text variant="display" level={2}>
              {label(reason.headline)}
            </Text>
            <Text variant="detail" tone="muted">
              {label(reason.detail)}
            </Text>
          </Column>
          {samples > 0 && <SamplesOffer count={samples} onCleared={exit} />}
          <Benefits />
          <Column
            gap="sm"
            role="radiogroup"
            aria-label={t({ message: 'Plan', context: 'subscription' })}
          >
            {checkout.plans.map((plan) => {
              const offer = offerOf(plan.id);
              const note = offer ? offerNote(offer, offers) : null;
              return (
                <PlanCard
                  key={plan.id}
                  plan={plan}
                  price={offer?.price}
                  note={plan.id === heldPlan ? t`Your plan` : note}
                  selected={plan.id === planId}
                  onPress={() => setPlanId(plan.id)}
                />
              );
            })}
          </Column>
          {checkout.lacksPrices && (
            <Notice message={t`Prices come from the store, which needs a connection.`}>
              <Button label={t`Load prices`} variant="quiet" onPress={checkout.loadPrices} />
            </Notice>
          )}
          {room < ROOM_FOR.pinnedFooter && footer}
          <Text variant="caption" tone="muted">
            {sentences(
              label(SELLER.smallPrint),
              t`If Premium ends, nothing you entered is deleted.`,
            )}
          </Text>
        </Column>
      )}
    </Screen>
  );
}
