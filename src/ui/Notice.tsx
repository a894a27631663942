import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, space, themedStyles, TOUCH_TARGET } from './theme';

interface NoticeProps {
  message: string;
  icon?: LucideIcon;
  /** An error is announced at once. */
  error?: boolean;
  /** Quiet or icon buttons. */
  children?: ReactNode;
}

/** A banner within a screen. */
export function Notice({ message, icon, error, children }: NoticeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.notice, error && styles.error, !children && styles.plain]}>
      {icon && <Icon icon={icon} tone={error ? 'danger' : 'accent'} size={18} />}
      <Text
        {...(error && { role: 'alert', 'aria-live': 'assertive' })}
        variant="detail"
        tone={error ? 'danger' : 'ink'}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: RADIUS,
    backgroundColor: colors.accentWash,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  plain: { paddingRight: space.md },
  error: { backgroundColor: colors.dangerWash },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', paddingVertical: space.sm },
}));
