import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { Layer } from './layer/Layer';
import { Row } from './layout';
import { Text } from './Text';
import { MAX_WIDTH, space, themedStyles } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself; the sheet is then tall. */
  scroll?: boolean;
  children: ReactNode;
}

/** A panel over the screen. See `LayerProps` for how long its content lives. */
export function Sheet({
  title,
  onClose,
  footer,
  scroll = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > MAX_WIDTH.reading;
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, floats && styles.centered, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.panel,
            floats ? styles.floating : { paddingBottom: insets.bottom },
            !scroll && styles.tall,
          ]}
        >
          <Row style={styles.header}>
            <Text variant="title" level={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton label={t`Close`} icon={X} tone="muted" onPress={onClose} />
          </Row>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    backgroundColor: colors.background,
  },
  floating: { width: 560, borderRadius: 20, marginBottom: space.xl },
  tall: { flexGrow: 1 },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  fill: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.lg },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
