import * as kit from '../../kit/index.js';

export const katyPlane = kit.defineScene(
  { palette: 'autumn', horizon: 470, sun: [250, 170] },
  (scene) => {
    const pool = kit.createView(scene, { x: 520, y: 740, scale: 52, yaw: 66 });
    const slope = kit.moveView(pool, { pitch: 9 });
    return [
      kit.drawSky(scene, '560,180,90 130,300,60'),
      kit.drawForest(scene, { y: 560, endY: 270, size: 150, haze: 0.35 }),
      kit.drawMeadow(scene, { outline: 'M0 560Q560 400 860 306Q1040 290 1200 310V900H0Z' }),
      kit.drawMachineHouse(kit.createView(scene, { x: 760, y: 334, scale: 8.5, yaw: -16 })),
      [7.5, 0].map((y) => kit.drawTrack(slope, { start: -2, end: 110, y })),
      kit.drawAvenue(slope, { start: 16, end: 60, y: 17, height: 12, spacing: 14 }),
      kit.drawCarriage(kit.moveView(slope, { x: 11 })),
      kit.drawPool(scene, { y: 660, outline: 'M0 680Q400 700 700 760Q900 810 960 900H0Z' }),
      kit.drawRocks(
        scene,
        '20,690,24 66,692,18 720,772,22 770,790,30 830,816,26 890,850,38 950,896,42',
      ),
      kit.drawTrees(scene, 'oak', '1150,700,480'),
      kit.drawSwans(scene, '300,820,56 190,840,42'),
    ];
  },
);
