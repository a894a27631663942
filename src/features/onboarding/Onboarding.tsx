import { msg, t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement } from 'react';
import { Image, ScrollView, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { useReducedMotion } from '@/ui/reducedMotion';
import type { ScrollHandle } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import catalog from '../../../assets/onboarding/catalog.png';
import log from '../../../assets/onboarding/log.png';
import privacy from '../../../assets/onboarding/privacy.png';

const SLIDES = [
  {
    picture: catalog,
    title: msg`Everything you own, at a glance`,
    text: msg`Photograph a garment and the app fills in its category and color. Add a whole closet in one sitting.`,
  },
  {
    picture: log,
    title: msg`See what you really wear`,
    text: msg`Log each day’s outfit in two taps. Over time you learn what earns its place and what can go.`,
  },
  {
    picture: privacy,
    title: msg`Yours alone`,
    text: msg`Your photos are never uploaded, not even to a cloud backup. It all works offline, so export a backup now and then.`,
  },
];

const slideLabel = (position: number, total: number): string => t`Slide ${position} of ${total}`;

export function Onboarding({ onStart }: { onStart: () => unknown }): ReactElement {
  const styles = useStyles();
  const width = Math.min(useWindowDimensions().width, 520);
  const pager = useRef<ScrollHandle>(null);
  const [current, setCurrent] = useState(0);
  const animated = !useReducedMotion();
  return (
    <SafeAreaView role="main" style={styles.screen}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        style={{ width }}
        onScroll={({ nativeEvent }) => setCurrent(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {SLIDES.map(({ picture, title, text }, index) => (
          <ScrollView
            key={title.id}
            tabIndex={0}
            style={{ width }}
            contentContainerStyle={styles.slide}
          >
            <Image aria-hidden source={picture} resizeMode="contain" style={styles.picture} />
            <Text variant="display" level={index === 0 ? 1 : 2} center>
              {label(title)}
            </Text>
            <Text tone="muted" center>
              {label(text)}
            </Text>
          </ScrollView>
        ))}
      </ScrollView>
      <Row gap="none" role="tablist">
        {SLIDES.map(({ title }, index) => (
          <Touchable
            key={title.id}
            role="tab"
            label={slideLabel(index + 1, SLIDES.length)}
            aria-selected={index === current}
            style={styles.dotTarget}
            onPress={() => pager.current?.scrollTo({ x: index * width, animated })}
          >
            <View style={[styles.dot, index === current && styles.currentDot]} />
          </Touchable>
        ))}
      </Row>
      <View style={[styles.footer, { width }]}>
        <Button label={t`Start`} onPress={onStart} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  slide: { flexGrow: 1, justifyContent: 'center', padding: space.xl, gap: space.lg },
  picture: { width: '100%', height: 280 },
  dotTarget: { width: 44, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.accent },
  footer: { padding: space.xl, paddingTop: space.sm },
}));
