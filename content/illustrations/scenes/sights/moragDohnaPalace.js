import * as kit from '../../kit/index.js';

const { COLORS, ROUND_PORTAL } = kit;

export const moragDohnaPalace = kit.defineScene(
  { palette: 'morning', horizon: 560, sun: [1000, 190] },
  (scene) => {
    const view = kit.createView(scene, { x: 340, y: 650, scale: 19, yaw: 16 });
    const walls = { color: '#fbe3c4', bands: [4.3], windows: { rows: 2, spacing: 2.9 } };
    return [
      kit.drawSky(scene, '240,220,110 700,170,70'),
      kit.drawForest(scene, { y: 612, size: 170, haze: 0.4 }),
      kit.drawMeadow(scene, { y: 606 }),
      kit.drawGround(
        scene,
        'M240 650L1000 630V656L700 676Q760 780 860 900H420Q540 780 580 682L220 690Z',
      ),
      kit.drawTower(view, {
        x: 32,
        y: 5,
        radius: 3.4,
        sides: 12,
        height: 12,
        windows: { rows: 3, width: 0.7, height: 1.5 },
        spire: { height: 7 },
      }),
      kit.drawBlock(view, {
        ...walls,
        width: 30,
        depth: 11,
        height: 8.6,
        roof: { height: 6, hip: 4, dormerCount: 6 },
      }),
      kit.drawBlock(view, {
        ...walls,
        x: 10.5,
        y: -1,
        width: 9,
        depth: 3,
        height: 9.4,
        color: COLORS.white,
        openings: [ROUND_PORTAL],
        roof: { height: 4, gable: 'curved', isGableInFront: true },
      }),
      kit.drawTower(view, {
        ...walls,
        x: -1,
        y: 1,
        radius: 3.2,
        sides: 8,
        height: 12,
        windows: { rows: 3, width: 0.8 },
        spire: { height: 8, shape: 'baroque', color: COLORS.darkTile },
      }),
      kit.drawTrees(scene, 'bush', '450,740,44 830,730,42 370,820,62 930,810,60'),
      kit.drawTrees(scene, 'lime', '70,730,420 1150,720,380'),
      kit.drawPeople(scene, '620,770,90 660,774,82'),
      kit.drawFlowers(scene, { right: 380, colors: ['#f078a0', COLORS.white] }),
      kit.drawFlowers(scene, { left: 890, colors: ['#f078a0', COLORS.white] }),
    ];
  },
);
