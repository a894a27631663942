import { t } from '@lingui/core/macro';
import { Alert, Dimensions, type AlertButton } from 'react-native';

import { guardLastTouch, noteTouch } from '../tapGuard/guardedSpot';
import type { Question } from './question';

const DIALOG_REACH = 160;

/** The system does not say where its dialog was tapped, so all of its place is guarded. */
function guardDialogsPlace(): void {
  const { width, height } = Dimensions.get('window');
  noteTouch({ x: width / 2, y: height / 2, reach: DIALOG_REACH });
  guardLastTouch();
}

/** Gives the choice's id, or null when cancelled. */
export function ask<const Id extends string>({
  title,
  message,
  choices,
  cancelLabel = t`Cancel`,
}: Question<Id>): Promise<Id | null> {
  return new Promise((resolve) => {
    const answer = (choice: Id | null): void => {
      guardDialogsPlace();
      resolve(choice);
    };
    const cancel = (): void => answer(null);
    const buttons = choices.map(({ id, label, destructive }): AlertButton => ({
      text: label,
      style: destructive ? 'destructive' : 'default',
      onPress: () => answer(id),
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
