import { createRequire } from 'node:module';
import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { DIAGRAMS, SCENES } from '../../content/illustrations/index.js';

const require = createRequire(import.meta.url);

const INTER_STYLES = ['400Regular', '500Medium', '500Medium_Italic', '600SemiBold', '700Bold'];

// System fonts differ between machines, and the output bytes must not.
const FONT_OPTIONS = {
  loadSystemFonts: false,
  defaultFontFamily: 'Inter',
  fontFiles: [
    ...INTER_STYLES.map((style) => `@expo-google-fonts/inter/${style}/Inter_${style}.ttf`),
    '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
  ].map((specifier) => require.resolve(specifier)),
};

// sharp writes no EXIF, XMP or ICC data unless it is asked to.
function encodeWebp(image, { size, quality }) {
  return image
    .resize({ width: size, height: size, fit: 'inside', withoutEnlargement: true })
    .webp({ quality })
    .toBuffer();
}

/** Renders a landscape or square `svg` as WebP, `size` pixels wide. */
export async function renderSvg({ svg, ...encoding }) {
  const { pixels, width, height } = await renderAsync(svg, {
    font: FONT_OPTIONS,
    fitTo: { mode: 'width', value: encoding.size },
  });
  const raw = { width, height, channels: 4, premultiplied: true };
  return encodeWebp(sharp(pixels, { raw }), encoding);
}

/** Renders the scene, or if `isDiagram` the diagram, that content/illustrations calls `name`. */
export function renderIllustration({ name, isDiagram = false, ...encoding }) {
  const drawSvg = (isDiagram ? DIAGRAMS : SCENES)[name];
  return renderSvg({ svg: drawSvg(), ...encoding });
}

/** Converts the photograph at `filePath` to upright WebP, at most `size` pixels on a side. */
export function renderPhoto({ filePath, ...encoding }) {
  return encodeWebp(sharp(filePath).autoOrient(), encoding);
}
