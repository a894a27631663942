import { AccessibilityInfo } from 'react-native';

import { createSignal, useSignal } from './signal';

const reducedMotion = createSignal(false);
void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export function useReducedMotion(): boolean {
  return useSignal(reducedMotion);
}
