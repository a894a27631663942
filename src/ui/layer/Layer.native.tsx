import { useIsFocused } from 'expo-router';
import { use, useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react';
import { Animated, BackHandler, Keyboard, StyleSheet } from 'react-native';

import { useReducedMotion } from '../reducedMotion';
import { useGuardOnChange } from '../tapGuard/useGuardOnChange';
import { LayersContext } from './LayerHost.native';
import type { LayerProps } from './layerProps';

const FADE_MS = 150;

function Surface({ label, onClose, children }: LayerProps) {
  const isStill = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(isStill ? 1 : 0));
  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start();
  }, [opacity]);

  const close = useEffectEvent(onClose);
  useEffect(() => {
    // The newest listener is asked first, so the top layer closes.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);

  return (
    <Animated.View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={[StyleSheet.absoluteFill, { opacity }]}
    >
      {children}
    </Animated.View>
  );
}

export function Layer(props: LayerProps): null {
  const layers = use(LayersContext);
  if (layers === null) throw new Error('A layer needs a route to lie on.');
  const id = useId();
  const isShown = useIsFocused();
  useGuardOnChange();
  useLayoutEffect(() => {
    if (isShown) layers.set(new Map(layers.get()).set(id, <Surface {...props} />));
  });
  useLayoutEffect(() => {
    if (!isShown) return;
    // Typing would go on into a field that is now covered.
    Keyboard.dismiss();
    return () => layers.set(new Map([...layers.get()].filter(([other]) => other !== id)));
  }, [layers, id, isShown]);
  return null;
}
