import * as kit from '../../kit/index.js';

const { COLORS, GOTHIC_PORTAL } = kit;

export const szymbarkCastle = kit.defineScene(
  { palette: 'golden', horizon: 560, sun: [180, 330] },
  (scene) => {
    const view = kit.createView(scene, { x: 270, y: 600, scale: 12, yaw: -16 });
    const holes = {
      shape: 'round',
      color: '#3a2630',
      frame: COLORS.darkBrick,
      height: 2.2,
      spacing: 4.4,
    };
    const bridge = kit.createView(scene, { x: 610, y: 680, scale: 15, yaw: -34 });
    const arches = [4, 11, 18, 25].map((x) => ({ x, width: 4.6, height: 3.6 }));
    const drawRuin = (origin) => [
      kit.drawTower(origin, {
        x: 20,
        y: 40,
        radius: 3.6,
        height: 24,
        color: COLORS.darkBrick,
        hasBattlements: true,
      }),
      kit.drawPanel(
        origin,
        '4,6,10 4,6,18 8,6,19 9,6,16 14,6,17 15,6,14 20,6,13 20,6,10',
        COLORS.darkBrick,
      ),
      kit.drawPanel(
        origin,
        '34,6,10 35,6,15 39,6,14 41,6,18 46,6,19 47,6,15 51,6,10',
        COLORS.darkBrick,
      ),
      kit.drawBlock(origin, {
        width: 54,
        depth: 30,
        height: 12,
        windows: { ...holes, rows: 2, bottom: 3 },
      }),
      kit.drawTower(origin, {
        radius: 4,
        sides: 12,
        height: 18,
        windows: { ...holes, rows: 3, width: 0.7 },
        spire: { height: 7 },
      }),
      kit.drawTower(origin, {
        x: 23,
        radius: 4,
        height: 29,
        hasBattlements: true,
        bands: [27],
        windows: { ...holes, rows: 4, bottom: 8 },
        openings: [GOTHIC_PORTAL],
      }),
      kit.drawTower(origin, {
        x: 39,
        radius: 2.6,
        height: 16,
        hasBattlements: true,
        windows: { ...holes, rows: 3 },
      }),
      kit.drawTower(origin, {
        x: 54,
        radius: 4,
        height: 20,
        hasBattlements: true,
        windows: { ...holes, rows: 3 },
      }),
    ];
    return [
      kit.drawSky(scene, '330,190,80 960,220,120'),
      kit.drawForest(scene, { y: 600, size: 130 }),
      kit.drawMeadow(scene, { y: 594 }),
      drawRuin(view),
      kit.drawPool(scene, {
        y: 640,
        outline: 'M0 660Q400 640 700 676T1200 730V900H0Z',
        reflection: drawRuin(kit.mirrorView(view, -2)),
      }),
      kit.drawArcade(bridge, {
        width: 40,
        height: 5,
        depth: 3,
        color: COLORS.darkBrick,
        bands: [4.7],
        arches,
      }),
      kit.drawTrees(scene, 'bush', '570,684,80 360,626,44 200,630,56'),
      kit.drawTrees(scene, 'oak', '1160,760,420'),
      kit.drawFlock(scene, { x: 590, y: 260, count: 7 }),
      kit.drawReeds(scene, { left: -10, right: 240 }),
    ];
  },
);
