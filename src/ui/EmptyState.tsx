import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { space, themedStyles } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The button that says what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" style={styles.empty}>
      <View style={styles.disc}>
        <Icon icon={icon} tone="accent" size={32} />
      </View>
      <Text variant="title" level={2} center style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="detail" tone="muted" center style={styles.text}>
          {message}
        </Text>
      )}
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, paddingVertical: space.xxl, paddingHorizontal: space.lg },
  disc: { padding: 20, borderRadius: 36, backgroundColor: colors.accentWash },
  text: { width: '100%', maxWidth: 340 },
  actions: { width: '100%', maxWidth: 280, marginTop: space.sm },
}));
