import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { RADIUS, space, themedStyles, TOUCH_TARGET, useColors } from './theme';
import { INPUT_FONT_SIZE } from './typography';

export interface Labelled {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (message === undefined) return null;
  return (
    <Text role="alert" aria-live="assertive" variant="detail" tone="danger">
      {message}
    </Text>
  );
}

/** A label above any control, and its hint or error below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: Labelled & { children: ReactNode }): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

export function Field({ label, hint, error, ...props }: Labelled & TextInputProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        autoComplete="off"
        placeholderTextColor={colors.muted}
        style={[styles.input, error !== undefined && styles.invalid]}
        {...props}
      />
    </FieldFrame>
  );
}

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
}

export function SearchField({ placeholder = t`Search`, ...props }: SearchFieldProps): ReactElement {
  const styles = useFieldStyles();
  const colors = useColors();
  return (
    <View style={styles.search}>
      <TextInput
        aria-label={t`Search`}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        style={[styles.input, styles.searchInput, props.value !== '' && styles.besideClear]}
        {...props}
      />
      <View style={styles.searchIcon}>
        <Icon icon={Search} tone="muted" size={18} />
      </View>
      {props.value !== '' && (
        <IconButton
          label={t`Clear text`}
          icon={X}
          tone="muted"
          style={styles.clear}
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

export const useFieldStyles = themedStyles((colors) => ({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.ink,
    fontSize: INPUT_FONT_SIZE,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  search: { justifyContent: 'center', flexGrow: 1, flexShrink: 1, minWidth: 0 },
  searchInput: { paddingLeft: 40, borderColor: colors.hairline },
  besideClear: { paddingRight: TOUCH_TARGET },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
}));
