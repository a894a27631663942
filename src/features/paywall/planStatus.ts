import { msg, t } from '@lingui/core/macro';

import { statusOf, type Entitlement } from '@/domain/billing/entitlement';
import { FREE_LIMITS } from '@/domain/billing/limits';
import { label } from '@/text/label';
import { sentences } from '@/text/lists';

const { items, tags, filters, history } = FREE_LIMITS;
const FREE_ROOM = msg`Up to ${items} items, ${tags} tags, ${filters} filters and ${history} days of history.`;

const PLAN_SENTENCES = { weekly: msg`Weekly plan.`, yearly: msg`Yearly plan.` };

/** `lastDay` is the end of the trial or paid period, where it is known and still to come. */
export function describePlan(
  entitlement: Entitlement,
  lastDay: string | null,
): { title: string; detail: string } {
  const plan = entitlement.plan !== 'none' && label(PLAN_SENTENCES[entitlement.plan]);
  switch (statusOf(entitlement)) {
    case 'free':
      return { title: t`Free plan`, detail: label(FREE_ROOM) };
    case 'lapsed':
      return {
        title: t`Free plan`,
        detail: sentences(
          t`Your subscription has ended, and nothing was deleted.`,
          label(FREE_ROOM),
        ),
      };
    case 'trial':
      return {
        title: t`Premium trial`,
        detail: sentences(plan, lastDay && t`Free until ${lastDay}.`),
      };
    case 'subscribed':
      return {
        title: t`Premium`,
        detail: sentences(plan, lastDay && t`Active through ${lastDay}.`),
      };
  }
}
