import { renderAsync } from '@resvg/resvg-js';
import sharp from 'sharp';
import { DIAGRAMS, SCENES } from '../../content/illustrations/index.js';
import { FONT_OPTIONS } from './fontOptions.js';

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
