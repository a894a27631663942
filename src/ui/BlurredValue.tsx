import { t } from '@lingui/core/macro';
import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { FeGaussianBlur, Filter, G, Rect } from 'react-native-svg';

import { useColors } from './theme';

/** Looks like a blurred number, with no number behind it. */
export function BlurredValue(): ReactElement {
  const colors = useColors();
  const id = `blur${useId().replace(/\W/g, '')}`;
  return (
    <View accessible role="img" aria-label={t`Locked`}>
      <Svg width={80} height={28}>
        <Filter id={id} x="-20%" y="-60%" width="140%" height="220%">
          <FeGaussianBlur stdDeviation={3} />
        </Filter>
        <G filter={`url(#${id})`} fill={colors.ink} opacity={0.65}>
          {[6, 19, 32, 49, 62].map((x) => (
            <Rect key={x} x={x} y={7} width={9} height={14} rx={4} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
