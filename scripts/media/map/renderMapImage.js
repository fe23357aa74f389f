import { renderAsync } from '@resvg/resvg-js';
import { IMAGE_PIXEL_RATIO } from '../../../src/shared/map/mapStyle.js';
import { FONT_OPTIONS } from '../fontOptions.js';

/** Renders `svg`, which is measured in points, as a transparent PNG. */
export async function renderMapImage(svg) {
  const image = await renderAsync(svg, {
    font: FONT_OPTIONS,
    fitTo: { mode: 'zoom', value: IMAGE_PIXEL_RATIO },
  });
  return image.asPng();
}
