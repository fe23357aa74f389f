import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const marina = kit.defineScene(
  { palette: 'morning', horizon: 450, sun: [190, 250] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 700, scale: 52, yaw: -3 });
    const clubhouse = kit.createView(scene, { x: 580, y: 490, scale: 13, yaw: -16 });
    const shore = [
      kit.drawHills(scene, { y: 480 }),
      kit.drawForest(scene, { y: 492, left: 380, size: 140, haze: 0.2 }),
      kit.drawCottage(clubhouse, { color: COLORS.brick }),
    ];
    const berths = kit.parsePoints(
      '550,540,170 770,546,180 490,590,270 810,604,290 380,690,430 850,720,480',
    );
    const colors = [COLORS.blue, COLORS.red, COLORS.yellow];
    const yachts = berths.map(([x, y, size], index) => {
      const isMoored = index !== 2 && index !== 5;
      return kit.drawSailboat(scene, {
        x,
        y,
        size,
        isMoored,
        isFlipped: x > 700,
        color: colors[(index + 2) % 3],
      });
    });
    return [
      kit.drawSky(scene, '420,170,80 1020,200,100'),
      kit.drawLake(scene, 492, shore),
      kit.drawSailboat(scene, { x: 130, y: 530, size: 110, color: COLORS.yellow }),
      kit.drawJetty(view, { x: -0.8, y: -15, width: 1.8, depth: 160 }),
      yachts,
      kit.drawPerson(scene, { ...kit.projectSprite(view, [0, 2, 0.75], 1.75), color: COLORS.red }),
      kit.drawSwans(scene, '220,810,56'),
    ];
  },
);
