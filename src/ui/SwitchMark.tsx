import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from './theme';

/** The look of a switch, for a row that is itself the control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.on]}>
      <View style={styles.knob} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 44, padding: 3, borderRadius: 13, backgroundColor: colors.muted },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.surface },
}));
