import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { Poster, PosterLayer, PosterPhoto } from '@/domain/photo/poster';
import { SERIF } from '@/ui/typography';

interface PosterViewProps {
  poster: Poster;
  /** Its parent's, in points. */
  width: number;
  renderPhoto: (photo: PosterPhoto, layer: number) => ReactElement;
}

/** A poster as views. It fills its parent. */
export function PosterView({ poster, width, renderPhoto }: PosterViewProps): ReactElement {
  const scale = width / poster.width;
  const renderLayer = (layer: PosterLayer, index: number): ReactElement => {
    const place = { left: layer.x * scale, top: layer.y * scale, width: layer.width * scale };
    if (layer.type === 'text') {
      const { text, size, color, font = 'plain', align = 'left' } = layer;
      // With a line height of its own, text that shrinks to fit would keep the spacing it had.
      const type = { color, fontSize: size * scale, textAlign: align };
      return (
        <Text
          key={index}
          allowFontScaling={false}
          adjustsFontSizeToFit
          numberOfLines={1}
          style={[styles.text, styles[font], place, type]}
        >
          {text}
        </Text>
      );
    }
    const { height, radius = 0, turn = 0 } = layer;
    const shape = {
      height: height * scale,
      borderRadius: radius * scale,
      transform: [{ rotate: `${turn}deg` }],
      backgroundColor: layer.type === 'band' ? layer.color : undefined,
    };
    return (
      <View key={index} style={[styles.box, place, shape]}>
        {layer.type === 'photo' && renderPhoto(layer, index)}
      </View>
    );
  };
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: poster.background }]}>
      {poster.layers.map(renderLayer)}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', overflow: 'hidden' },
  text: { position: 'absolute', includeFontPadding: false },
  plain: {},
  serif: { fontFamily: SERIF },
});
