import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export interface LegalPage {
  title: MessageDescriptor;
  summary: MessageDescriptor;
  /** A paragraph under each heading. */
  sections: readonly (readonly [heading: MessageDescriptor, text: MessageDescriptor])[];
}

export const CONTACT = msg`Use the support link on the app’s page in the App Store or Google Play, or wherever you got the app.`;
