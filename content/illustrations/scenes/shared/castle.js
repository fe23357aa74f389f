import * as kit from '../../kit/index.js';

const { COLORS, GOTHIC_PORTAL, LANCET_WINDOWS } = kit;

export const castle = kit.defineScene(
  { palette: 'golden', horizon: 560, sun: [1040, 330] },
  (scene) => {
    const view = kit.createView(scene, { x: 470, y: 625, scale: 13, yaw: 34 });
    const drawCastle = (origin) => [
      kit.drawTower(origin, {
        x: 33,
        y: 8,
        radius: 4.5,
        height: 27,
        windows: { ...LANCET_WINDOWS, rows: 4, spacing: 4, height: 2.4 },
        spire: { height: 9 },
      }),
      kit.drawBlock(origin, {
        width: 30,
        depth: 13,
        height: 15,
        windows: { ...LANCET_WINDOWS, rows: 2, bottom: 5, spacing: 4 },
        roof: { height: 8, gable: 'stepped', dormerCount: 4 },
      }),
      kit.drawTower(origin, {
        x: 38,
        y: -5,
        radius: 3.4,
        sides: 12,
        height: 11,
        spire: { height: 7 },
      }),
      kit.drawBlock(origin, {
        x: -5,
        y: -6,
        width: 40,
        depth: 1,
        height: 6,
        color: COLORS.stone,
        hasBattlements: true,
        openings: [GOTHIC_PORTAL],
      }),
      kit.drawTower(origin, {
        x: -6,
        y: -5,
        radius: 3.4,
        sides: 12,
        height: 11,
        windows: { bottom: 6, width: 0.6, height: 1.6, ...LANCET_WINDOWS },
        spire: { height: 7 },
      }),
    ];
    const forest = kit.drawForest(scene, { y: 610, size: 130, haze: 0.3 });
    return [
      kit.drawSky(scene, '230,220,90 930,170,90 640,110,55'),
      kit.drawHills(scene, { height: 130 }),
      forest,
      kit.drawMeadow(scene, { y: 605 }),
      drawCastle(view),
      kit.drawPool(scene, {
        y: 640,
        outline: 'M0 650Q400 676 700 654T1200 646V900H0Z',
        reflection: [kit.mirrorLayers(630, forest), drawCastle(kit.mirrorView(view, -1))],
      }),
      kit.drawTrees(scene, 'oak', '1110,645,190 130,642,260'),
      kit.drawFlock(scene, { x: 520, y: 210 }),
      kit.drawSwans(scene, '760,770,46 840,750,-36'),
      kit.drawReeds(scene, { left: -10, right: 230 }),
      kit.drawLilies(scene, { x: 1020, y: 850 }),
    ];
  },
);
