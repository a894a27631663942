import { SUBSCRIPTIONS, statusOf, type Entitlement } from '@/domain/billing/entitlement';
import { FREE_LIMITS } from '@/domain/billing/limits';

const { items, tags, filters, history } = FREE_LIMITS;
const FREE_ROOM = `Up to ${items} items, ${tags} tags, ${filters} filters and ${history} days of history.`;

/** `lastDay` is the end of the trial or paid period, where it is known and still to come. */
export function describePlan(
  entitlement: Entitlement,
  lastDay: string | null,
): { title: string; detail: string } {
  const plan = entitlement.plan === 'none' ? '' : `${SUBSCRIPTIONS[entitlement.plan].title} plan.`;
  switch (statusOf(entitlement)) {
    case 'free':
      return { title: 'Free plan', detail: FREE_ROOM };
    case 'lapsed':
      return {
        title: 'Free plan',
        detail: `Your subscription has ended, and nothing was deleted. ${FREE_ROOM}`,
      };
    case 'trial':
      return { title: 'Premium trial', detail: lastDay ? `${plan} Free until ${lastDay}.` : plan };
    case 'subscribed':
      return { title: 'Premium', detail: lastDay ? `${plan} Active through ${lastDay}.` : plan };
  }
}
