import { msg } from '@lingui/core/macro';

import { CONTACT, type LegalPage } from './legalPage';

export const PRIVACY: LegalPage = {
  title: msg`Privacy`,
  summary: msg`Your wardrobe stays on this device. We never see it.`,
  sections: [
    [
      msg`What we collect`,
      msg`Nothing. Wardrobe Inventory has no account, server, analytics or advertising.`,
    ],
    [
      msg`What is on your device`,
      msg`Your items, photos, tags, outfits and settings, and a note of which plan you have. Photos are stored without their location or camera details. Guessing a garment’s category and color happens on the device too.`,
    ],
    [
      msg`Camera and photos`,
      msg`The camera is used only when you take a photo. From your gallery, the app sees only the photos you choose.`,
    ],
    [
      msg`Backups and exports`,
      msg`The app opts out of iCloud and Google backups, so a lost phone takes the wardrobe with it unless you export a backup. A backup or spreadsheet goes only where you send it. It is not encrypted, so keep it somewhere you trust.`,
    ],
    [
      msg`Subscriptions`,
      msg`On a phone, the app asks the App Store or Google Play for prices and for the state of your subscription. That is its only use of the network, and nothing about your wardrobe is sent. Apple and Google handle payment under their own privacy policies. They give us sales reports and order records, never your card details.`,
    ],
    [
      msg`Deleting your data`,
      msg`“Delete all data” in Settings erases your wardrobe and its photos, as does removing the app or clearing the site’s data in a browser. Neither cancels a subscription, nor removes the files you exported.`,
    ],
    [msg`Questions`, CONTACT],
  ],
};
