import fc from 'fast-check';

import { PROPERTY_SEED } from './propertySeed';

fc.configureGlobal({ seed: PROPERTY_SEED });
