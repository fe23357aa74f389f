import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';

const require = createRequire(import.meta.url);

// System fonts differ between machines, and the output bytes must not.
const FONT_OPTIONS = {
  loadSystemFonts: false,
  defaultFontFamily: 'Inter',
  fontFiles: ['400Regular', '500Medium', '500Medium_Italic', '600SemiBold', '700Bold'].map(
    (style) => require.resolve(`@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
  ),
};

/** Renders `svg` as WebP, `width` pixels wide or at its own width if that is smaller. */
export async function renderSvg({ svg, width, quality }) {
  const image = await renderAsync(svg, { font: FONT_OPTIONS });
  return sharp(image.pixels, { raw: { width: image.width, height: image.height, channels: 4 } })
    .resize({ width, withoutEnlargement: true })
    .webp({ quality, smartSubsample: true })
    .toBuffer();
}
