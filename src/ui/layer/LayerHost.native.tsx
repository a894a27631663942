import { useIsFocused, useNavigation } from 'expo-router';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createSignal, useSignal, type Signal } from '../signal';
import { ToastHost } from '../toast';

/** What each open layer draws, by its id, lowest first. */
type Layers = Signal<ReadonlyMap<string, ReactElement>>;

export const LayersContext = createContext<Layers | null>(null);

/** Screen readers skip what another layer covers. */
function Level({ isCovered, children }: { isCovered: boolean; children: ReactNode }) {
  return (
    <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

/**
 * Draws a route's layers above its screen. They are plain views because UIKit refuses a native
 * modal while another is coming or going, and React Native then leaves an invisible one in place.
 * The insets are the route's own, since an iOS page sheet starts below the status bar.
 */
export function LayerHost({ children }: { children: ReactNode }): ReactElement {
  const [layers] = useState((): Layers =>
    createSignal<ReadonlyMap<string, ReactElement>>(new Map()),
  );
  const open = [...useSignal(layers)];
  const hasLayers = open.length > 0;
  const navigation = useNavigation();
  // A swipe back would take the screen from under its sheet.
  useEffect(() => {
    if (!hasLayers) return;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, hasLayers]);
  return (
    <SafeAreaProvider>
      <LayersContext value={layers}>
        <Level isCovered={hasLayers}>{children}</Level>
        {open.map(([id, content], index) => (
          <Level key={id} isCovered={index < open.length - 1}>
            {content}
          </Level>
        ))}
      </LayersContext>
      {useIsFocused() && <ToastHost />}
    </SafeAreaProvider>
  );
}
