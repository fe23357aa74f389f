import { StyleSheet, View } from 'react-native';

/**
 * Registers each `{ name, width, height, element }` as a style image. Text is drawn this way
 * because a text layer needs glyphs from the network, and hides its whole source without them.
 * Sizes are multiples of 4, since iOS rounds a snapshot up and would shift its centre.
 */
export function SymbolImages({ Mapbox, images }) {
  return (
    <Mapbox.Images>
      {images.map(({ name, width, height, element }) => (
        <Mapbox.Image key={name} name={name}>
          <View collapsable={false} style={[styles.frame, { width, height }]}>
            {element}
          </View>
        </Mapbox.Image>
      ))}
    </Mapbox.Images>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
