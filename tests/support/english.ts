import { i18n } from '@lingui/core';

import '@/text/literalValues';

// Outside a release build each message carries its English text, so no catalog is needed.
i18n.loadAndActivate({ locale: 'en', messages: {} });
