import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/ui/Button';
import { Layer } from '@/ui/layer/Layer';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_WIDTH, space, themedStyles } from '@/ui/theme';

interface FullScreenProps {
  title: string;
  closeLabel?: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** Gives a photo the whole screen, between a title and its controls. Open while it is mounted. */
export function FullScreen({
  title,
  closeLabel,
  onClose,
  footer,
  children,
}: FullScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Layer label={title} onClose={onClose}>
      <View style={[styles.screen, safeArea]}>
        <Row style={styles.header}>
          <Text variant="title" level={2} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
          <IconButton label={closeLabel ?? t`Close`} icon={X} onPress={onClose} />
        </Row>
        <View style={styles.stage}>{children}</View>
        <Column gap="sm" style={styles.footer}>
          {footer}
        </Column>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.sm },
  title: { flex: 1 },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.backdrop },
  footer: {
    width: '100%',
    maxWidth: MAX_WIDTH.reading,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
