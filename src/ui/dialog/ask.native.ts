import { Alert, type AlertButton } from 'react-native';

import type { Question } from './question';

/** Gives the choice, or null when cancelled. */
export function ask<const Choice extends string>({
  title,
  message,
  choices,
  destructive,
  cancelLabel = 'Cancel',
}: Question<Choice>): Promise<Choice | null> {
  return new Promise((resolve) => {
    const cancel = (): void => resolve(null);
    const buttons = choices.map((text): AlertButton => ({
      text,
      style: text === destructive ? 'destructive' : 'default',
      onPress: () => resolve(text),
    }));
    Alert.alert(
      title,
      message,
      // The last button is the prominent one on Android.
      [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...buttons.reverse()],
      { cancelable: true, onDismiss: cancel },
    );
  });
}

/** The system draws a phone's dialogs. */
export function DialogHost(): null {
  return null;
}
