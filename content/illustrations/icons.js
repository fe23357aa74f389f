import * as kit from './kit/index.js';

const ICON_SIZE = 1024;
const CENTER = { x: ICON_SIZE / 2, y: ICON_SIZE / 2 };
const ACCENT_COLOR = '#1a73e8';
const SLOPE_COLOR = '#34b858';
const WHITE = '#ffffff';
const SPLASH_OUTLINE = 'M172 512A340 340 0 1 1 852 512A340 340 0 1 1 172 512Z';

const defineIcon = (drawLayers) =>
  kit.defineScene({ width: ICON_SIZE, height: ICON_SIZE }, drawLayers);

const drawBackground = () => kit.drawRect(0, 0, ICON_SIZE, ICON_SIZE, ACCENT_COLOR);

const drawCenteredMark = (size) =>
  kit.drawSprite({ ...CENTER, size }, kit.drawMark(WHITE, SLOPE_COLOR));

// Android masks an adaptive icon and its splash image; only the central 61% is always visible.
const SAFE_ZONE_SIZE = 74;

/** Maps each file name under assets/ to a function that returns its SVG document. */
export const ICONS = {
  icon: defineIcon(() => [drawBackground(), drawCenteredMark(118)]),
  'adaptive-icon': defineIcon(() => drawCenteredMark(SAFE_ZONE_SIZE)),
  'monochrome-icon': defineIcon(() =>
    kit.drawSprite({ ...CENTER, size: SAFE_ZONE_SIZE, rotation: kit.MARK_ROTATION }, [
      kit.drawMarkBoat(WHITE),
      kit.drawStroke('M-290 218H290', WHITE, 40),
    ]),
  ),
  'splash-icon': defineIcon((scene) =>
    kit.drawClipped(scene, SPLASH_OUTLINE, [drawBackground(), drawCenteredMark(SAFE_ZONE_SIZE)]),
  ),
};
