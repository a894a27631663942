import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';
import { MAX_WIDTH, space, themedStyles } from './theme';

/** Goes back, or to the Wardrobe when the screen was opened by its address. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export type ScrollHandle = ComponentRef<typeof ScrollView>;

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab has a large title, no back button, and the tab bar below it. */
  kind?: 'tab' | 'pushed' | 'alone';
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays under the header while the content scrolls. */
  toolbar?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls and pads itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollHandle>;
  width?: keyof typeof MAX_WIDTH;
  testID?: string;
  children?: ReactNode;
}

export function Screen({
  title,
  subtitle,
  kind = 'pushed',
  actions,
  toolbar,
  footer,
  scroll = true,
  scrollRef,
  width = 'reading',
  testID,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: MAX_WIDTH[width] }];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: kind === 'tab' ? 0 : insets.bottom,
  };
  return (
    <View role="main" testID={testID} style={[styles.screen, safeArea]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Row
          gap="none"
          style={[
            column,
            styles.header,
            kind === 'pushed' ? styles.pushedHeader : styles.tabHeader,
          ]}
        >
          {kind === 'pushed' && <IconButton label={t`Back`} icon={ChevronLeft} onPress={goBack} />}
          <View style={styles.titles}>
            <Text variant={kind === 'tab' ? 'display' : 'title'} level={1}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="caption" tone="muted">
                {subtitle}
              </Text>
            )}
          </View>
          <Row gap="none" style={styles.actions}>
            {actions}
          </Row>
        </Row>
        {toolbar && <View style={[column, styles.toolbar]}>{toolbar}</View>}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <View style={styles.footerBar}>
            <View style={[column, styles.footer]}>{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: {
    minHeight: 60,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: 6,
  },
  // The title stands at one height on every tab, with or without a subtitle or actions.
  tabHeader: { minHeight: 68, paddingTop: space.md, alignItems: 'flex-start', flexWrap: 'wrap' },
  pushedHeader: { paddingLeft: space.xs },
  titles: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  actions: { marginLeft: 'auto' },
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.xs, gap: space.xs },
  content: {
    flexGrow: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.xxl,
    gap: space.xl,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.surface },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
}));
