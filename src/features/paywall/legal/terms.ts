import { msg } from '@lingui/core/macro';

import { GRACE_DAYS, SUBSCRIPTIONS } from '@/domain/billing/entitlement';
import { FREE_LIMITS } from '@/domain/billing/limits';

import { CONTACT, type LegalPage } from './legalPage';

const { items, tags, filters, history } = FREE_LIMITS;
const { trialDays } = SUBSCRIPTIONS.weekly;

export const TERMS: LegalPage = {
  title: msg`Terms`,
  summary: msg`What you enter is yours, whether or not you pay.`,
  sections: [
    [
      msg`The free plan`,
      msg`You can keep ${items} items and ${tags} tags, combine ${filters} filters, and see the last ${history} days of outfits, for as long as you like.`,
    ],
    [
      msg`Premium`,
      msg`Premium lifts those limits and adds cost per wear, wear history, charts, the declutter review and the capsule builder. It is a weekly or yearly subscription, sold by the App Store or Google Play at the price shown before you confirm.`,
    ],
    [
      msg`Trial and renewal`,
      msg`The weekly plan starts with ${trialDays} free days if the store finds you eligible, and is then billed each week. Either plan renews automatically until you cancel.`,
    ],
    [
      msg`Canceling and refunds`,
      msg`Cancel in Settings, under Manage subscription, at least 24 hours before the trial or period ends. You keep Premium until then. Removing the app does not cancel. Ask for refunds from the store that billed you.`,
    ],
    [
      msg`Without a connection`,
      msg`Premium lasts through the period you paid for and ${GRACE_DAYS} days more. After that, the app needs to reach the store once to learn of your renewal.`,
    ],
    [
      msg`When Premium ends`,
      msg`Nothing is deleted, and every item and tag stays usable. The free limits apply again to adding more, to filters and to older history. Backups, exports and deletion are always free.`,
    ],
    [
      msg`Keeping your data safe`,
      msg`Your wardrobe exists only on your device, so we cannot recover it. Export a backup now and then.`,
    ],
    [
      msg`Warranty and your rights`,
      msg`The app is provided as it is, without warranty, as far as the law allows. These terms take away none of your rights as a consumer. The terms of the store you got it from also apply, including Apple’s standard end user license agreement on an iPhone or iPad.`,
    ],
    [msg`Questions`, CONTACT],
  ],
};
