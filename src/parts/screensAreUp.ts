import { createSignal } from '@/ui/signal';

/** False once the system has taken all the screens away, which is not the user leaving one. */
export const screensAreUp = createSignal(false);
