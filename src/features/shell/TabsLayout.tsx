import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { label } from '@/text/label';

import { PausedBehind } from './PausedBehind';
import { TabBar, TABS } from './TabBar';

const RAIL_FROM_WIDTH = 840;

const HIDDEN = Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle);

/** A browser only covers the tab that was left. Hiding it this way keeps its layout and place. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.scene, !useIsFocused() && HIDDEN]}>
      <PausedBehind>{children}</PausedBehind>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  const isRail = useWindowDimensions().width >= RAIL_FROM_WIDTH;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label(title) }} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
