import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './Button';
import { createSignal, useSignal } from './signal';
import { Text } from './Text';
import { MAX_WIDTH, RADIUS, space, themedStyles, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface ToastOptions {
  /** An error stays longer and can be dismissed. */
  error?: boolean;
  action?: { label: string; onPress: () => unknown };
}

/** Clears the tab bar and the floating buttons. */
const ABOVE_BARS = 152;

const shown = createSignal<(ToastOptions & { message: string }) | null>(null);
/** What covers the root's host has its own. The newest one shows the toast. */
const hosts = createSignal<readonly string[]>([]);
let timer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  shown.set(null);
}

export function toast(message: string, options: ToastOptions = {}): void {
  clearTimeout(timer);
  // A phone's keyboard would cover it.
  if (options.error) Keyboard.dismiss();
  shown.set({ message, ...options });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(dismissToast, options.error ? 15_000 : options.action ? 6000 : 3500);
}

/** For controls that open where a toast stands: an earlier action's Undo would take their taps. */
export function useClearOfToast(): void {
  useEffect(() => {
    if (!shown.get()?.error) dismissToast();
  }, []);
}

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const id = useId();
  const current = useSignal(shown);
  const isNewest = useSignal(hosts).at(-1) === id;
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);
  if (!isNewest || current === null) return null;

  const { message, error, action } = current;
  return (
    <View pointerEvents="box-none" style={[styles.host, { bottom: insets.bottom + ABOVE_BARS }]}>
      <View pointerEvents="box-none" style={styles.toast}>
        <View pointerEvents="none" style={styles.message}>
          <Text role={error ? 'alert' : 'status'} variant="detail" tone="background">
            {message}
          </Text>
        </View>
        {action && (
          <Touchable
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <Text variant="label" tone="background" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
        {error && (
          <IconButton label={t`Dismiss`} icon={X} tone="background" onPress={dismissToast} />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  toast: {
    maxWidth: MAX_WIDTH.reading,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flexShrink: 1, paddingHorizontal: space.lg, paddingVertical: space.md },
  action: { minHeight: TOUCH_TARGET, paddingRight: space.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
