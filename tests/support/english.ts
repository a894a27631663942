import { i18n } from '@lingui/core';

// Outside a release build each message carries its English text, so no catalog is needed.
i18n.loadAndActivate({ locale: 'en', messages: {} });
