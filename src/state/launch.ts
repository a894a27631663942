// Expo sets up the runtime's globals when it is first imported.
import 'expo';

import { startSession } from './session';

void startSession();
