import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/paywall/legal/LegalScreen';
import { PRIVACY } from '@/features/paywall/legal/privacy';

export default function PrivacyRoute(): ReactElement {
  return <LegalScreen page={PRIVACY} />;
}
