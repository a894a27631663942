import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { TabBar, TABS } from './TabBar';

const RAIL_FROM_WIDTH = 840;

export function TabsLayout(): ReactElement {
  const isRail = useWindowDimensions().width >= RAIL_FROM_WIDTH;
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} isRail={isRail} />}
      screenOptions={{ headerShown: false, tabBarPosition: isRail ? 'left' : 'bottom' }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
