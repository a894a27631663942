import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from '../Button';
import { Column } from '../layout';
import { createSignal, useSignal } from '../signal';
import { useGuardOnChange } from '../tapGuard/useGuardOnChange';
import { Text } from '../Text';
import { space, themedStyles } from '../theme';
import type { Question } from './question';

const open = createSignal<(Question<string> & { answer: (choice: string | null) => void }) | null>(
  null,
);

/** Gives the choice's id, or null when cancelled. */
export function ask<const Id extends string>(question: Question<Id>): Promise<Id | null> {
  open.get()?.answer(null);
  return new Promise((resolve) => {
    open.set({
      ...question,
      answer: (choice) => {
        open.set(null);
        resolve(choice as Id | null);
      },
    });
  });
}

export function DialogHost(): ReactElement | null {
  const styles = useStyles();
  const question = useSignal(open);
  useGuardOnChange(question);
  if (question === null) return null;
  const { title, message, choices, cancelLabel = t`Cancel`, answer } = question;
  return (
    <Modal transparent aria-label={title} onRequestClose={() => answer(null)}>
      <View style={styles.scrim}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <Text variant="title" level={2}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="detail" tone="muted">
              {message}
            </Text>
          )}
          {/* Cancel comes first, so that it takes the focus, and is drawn last. */}
          <Column gap="sm" style={styles.buttons}>
            <Button label={cancelLabel} variant="quiet" onPress={() => answer(null)} />
            <Column gap="sm">
              {choices.map(({ id, label, destructive }, index) => (
                <Button
                  key={id}
                  label={label}
                  variant={destructive ? 'danger' : index ? 'secondary' : 'primary'}
                  onPress={() => answer(id)}
                />
              ))}
            </Column>
          </Column>
        </ScrollView>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    padding: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: 20,
    backgroundColor: colors.surface,
  },
  content: { padding: space.xl, paddingBottom: space.md, gap: space.sm },
  buttons: { marginTop: space.md, flexDirection: 'column-reverse' },
}));
