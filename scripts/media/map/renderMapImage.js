import { fileURLToPath } from 'node:url';
import { renderAsync } from '@resvg/resvg-js';
import { IMAGE_PIXEL_RATIO } from '../../../src/shared/map/mapStyle.js';

const FONT_FILES = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/500Medium_Italic/Inter_500Medium_Italic.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
].map((specifier) => fileURLToPath(import.meta.resolve(specifier)));

/** Renders `svg`, which is measured in points, as a transparent PNG. */
export async function renderMapImage(svg) {
  const image = await renderAsync(svg, {
    font: { loadSystemFonts: false, fontFiles: FONT_FILES },
    fitTo: { mode: 'zoom', value: IMAGE_PIXEL_RATIO },
  });
  return image.asPng();
}
