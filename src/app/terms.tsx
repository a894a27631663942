import type { ReactElement } from 'react';

import { LegalScreen } from '@/features/paywall/legal/LegalScreen';
import { TERMS } from '@/features/paywall/legal/terms';

export default function TermsRoute(): ReactElement {
  return <LegalScreen page={TERMS} />;
}
