import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const lakeJeziorak = kit.defineScene(
  { palette: 'day', horizon: 420, sun: [930, 150] },
  (scene) => {
    const island = kit.drawForest(scene, { y: 474, left: 60, right: 430, size: 100, haze: 0.12 });
    const shore = [
      kit.drawHills(scene, { y: 436, height: 60 }),
      kit.drawForest(scene, { y: 438, size: 44, haze: 0.5 }),
    ];
    const fleet = kit.parsePoints('1090,470,70 500,480,90 920,540,190 290,620,240 630,710,500');
    const colors = [COLORS.white, COLORS.blue, COLORS.yellow, COLORS.white, COLORS.red];
    return [
      kit.drawSky(scene, '240,220,140 1050,300,70'),
      kit.drawLake(scene, 436, shore, kit.mirrorLayers(474, island)),
      kit.drawEllipse(245, 473, 230, 6, COLORS.sand),
      island,
      kit.drawStroke(
        'M160 740Q340 700 470 716M260 770Q400 730 520 730M740 716q50 6 90-10',
        COLORS.white,
        4,
        0.6,
      ),
      fleet.map(([x, y, size], index) =>
        kit.drawSailboat(scene, { x, y, size, color: colors[index] }),
      ),
      kit.drawFlock(scene, { x: 770, y: 270, count: 4, color: COLORS.white }),
    ];
  },
);
