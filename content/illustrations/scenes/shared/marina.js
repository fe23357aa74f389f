import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const marina = kit.defineScene(
  { palette: 'dusk', horizon: 470, sun: [330, 380] },
  (scene) => {
    const view = kit.createView(scene, { x: 640, y: 760, scale: 62, yaw: -4 });
    const clubhouse = kit.createView(scene, { x: 680, y: 508, scale: 11, yaw: 12 });
    const shore = [
      kit.drawHills(scene, { y: 500 }),
      kit.drawForest(scene, { y: 512, left: 520, size: 150, haze: 0.2 }),
      kit.drawCottage(clubhouse, {}),
    ];
    const berths = kit.parsePoints(
      '590,560,170 900,566,180 520,604,250 950,620,290 420,690,400 1040,740,470',
    );
    const colors = [COLORS.blue, COLORS.red, COLORS.yellow];
    return [
      kit.drawSky(scene, '190,250,90 820,200,110'),
      kit.drawLake(scene, 512, shore),
      kit.drawSailboat(scene, { x: 160, y: 540, size: 110 }),
      kit.drawJetty(view, { x: -1.2, y: -9, width: 2.6, depth: 150 }),
      berths.map(([x, y, size], index) =>
        kit.drawSailboat(scene, {
          x,
          y,
          size,
          isMoored: true,
          isFlipped: x > 700,
          color: colors[index % 3],
        }),
      ),
      kit.drawPerson(scene, { ...kit.projectSprite(view, [0, 6, 0.75], 1.75), pose: 'walk' }),
      kit.drawSwans(scene, '190,810,50'),
    ];
  },
);
