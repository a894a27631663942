import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WEATHERS, type Weather } from '@/domain/suggestions/climate';
import { weatherLabel } from '@/text/weather';
import { Chip } from '@/ui/Chip';
import { haptics } from '@/ui/haptics';
import { themedStyles } from '@/ui/theme';

interface WeatherControlProps {
  value: Weather | undefined;
  onChange: (weather: Weather) => void;
}

/** Cold, Mild and Hot on one track, so that they read as one control among other chips. */
export function WeatherControl({ value, onChange }: WeatherControlProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t`Weather`} style={styles.control}>
      <View style={styles.track} />
      {WEATHERS.map((weather) => (
        <Chip
          key={weather}
          role="radio"
          label={weatherLabel(weather)}
          selected={weather === value}
          onPress={() => {
            haptics.select();
            onChange(weather);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  control: { flexDirection: 'row', alignSelf: 'flex-start', alignItems: 'center' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: 5,
    bottom: 5,
    borderRadius: 19,
    backgroundColor: colors.tile,
  },
}));
