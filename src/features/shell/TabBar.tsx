import { msg } from '@lingui/core/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Shirt from 'lucide-react-native/icons/shirt';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { label } from '@/text/label';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export const TABS = [
  { name: 'index', title: msg`Wardrobe`, icon: LayoutGrid },
  { name: 'log', title: msg`Log`, icon: Shirt },
  { name: 'calendar', title: msg`Calendar`, icon: CalendarDays },
  { name: 'insights', title: msg`Insights`, icon: ChartPie },
];

/** A bar at the bottom, or a rail at the side of a wide window. */
export function TabBar({
  state,
  navigateToTab,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactElement {
  const styles = useStyles();
  const safeArea = isRail
    ? { paddingTop: insets.top + space.lg, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[isRail ? styles.rail : styles.bar, safeArea]}>
      <View role="tablist" style={!isRail && styles.row}>
        {TABS.map(({ name, title, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const isCurrent = route === state.routes[state.index];
          const tone = isCurrent ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={label(title)}
              aria-selected={isCurrent}
              style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
              onPress={() => route && navigateToTab(route.key)}
            >
              <View style={[styles.pill, isCurrent && styles.currentPill]}>
                <Icon icon={icon} tone={tone} size={22} />
              </View>
              <Text
                variant={isCurrent ? 'captionStrong' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
                style={styles.title}
              >
                {label(title)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.hairline },
  rail: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.hairline },
  row: { flexDirection: 'row' },
  tab: { alignItems: 'center', gap: 2 },
  barTab: { flex: 1, paddingVertical: 6 },
  railTab: { width: 96, paddingVertical: space.md },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: 15 },
  currentPill: { backgroundColor: colors.accentWash },
  // Four names share the width, so like the systems' own tab bars it does not grow with the text.
  title: { fontSize: 13, lineHeight: 18 },
}));
