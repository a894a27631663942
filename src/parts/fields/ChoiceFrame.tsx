import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { FieldName } from '@/domain/item/fields';
import type { Ranked } from '@/domain/recognition/guess';
import { fieldLabel } from '@/text/fields';
import { valueLabel } from '@/text/fieldValues';
import { Badge } from '@/ui/Badge';
import { FieldError } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

export interface ChoiceFrameProps {
  name: FieldName;
  /** Given while the value is a guess and not the user's choice. */
  guess?: Ranked<string>;
  hint?: string;
  error?: string;
  /** Given while there is something to clear. */
  onClear?: () => void;
}

function guessText(name: FieldName, { sure, choices: [, second] }: Ranked<string>): string {
  if (sure || second === undefined) return t`Guessed`;
  const runnerUp = valueLabel(name, second);
  return t`Unsure: ${runnerUp}?`;
}

/** A choice's label, with its guess and Clear on the same line so that they move nothing. */
export function ChoiceFrame({
  name,
  guess,
  hint,
  error,
  onClear,
  children,
}: ChoiceFrameProps & { children: ReactNode }): ReactElement {
  const field = fieldLabel(name);
  return (
    <Column gap="xs">
      <Row wrap style={styles.line}>
        <Text variant="label">{field}</Text>
        {guess && <Badge text={guessText(name, guess)} />}
        {onClear && (
          <Touchable
            label={name === 'color' ? t`Clear color` : t`Clear ${field}`}
            style={styles.clear}
            onPress={onClear}
          >
            <Text variant="label" tone="accent">{t`Clear`}</Text>
          </Touchable>
        )}
      </Row>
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

const LINE = 24;

const styles = StyleSheet.create({
  line: { minHeight: LINE, zIndex: 1 },
  // It reaches up into the gap between fields, and not down over the first options.
  clear: {
    minHeight: TOUCH_TARGET,
    marginLeft: 'auto',
    marginRight: -space.md,
    marginTop: LINE + space.xs - TOUCH_TARGET,
    marginBottom: -space.xs,
    paddingTop: space.lg,
    paddingHorizontal: space.md,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
});
