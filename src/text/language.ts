import { i18n } from '@lingui/core';

import { messages } from './locales/en.po';
import './literalValues';
import './pluralRules';

i18n.loadAndActivate({ locale: 'en', messages });
