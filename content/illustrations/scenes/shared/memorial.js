import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const memorial = kit.defineScene(
  { palette: 'morning', horizon: 520, sun: [880, 200] },
  (scene) => {
    const drawCandle = (x) => [
      kit.drawCircle(x, 690, 26, kit.createGlow(scene, '#ffcf6a')),
      kit.drawStroke(`M${x} 700v-8`, COLORS.red, 13),
      kit.drawEllipse(x, 684, 3, 6, '#fff1c4'),
    ];
    return [
      kit.drawSky(scene, '420,200,80'),
      kit.drawForest(scene, { y: 560, size: 200, haze: 0.55 }),
      kit.drawMeadow(scene, { y: 555 }),
      kit.drawTrees(scene, 'birch', '310,610,400 900,600,340 1040,640,460', 0.12),
      kit.drawGround(
        scene,
        'M400 660Q600 620 800 660Q860 710 700 740L780 900H420L500 740Q340 710 400 660Z',
      ),
      kit.drawEllipse(560, 668, 190, 18, scene.palette.foliageShade, 0.25),
      kit.drawPath(
        'M460 670L484 440L540 340L640 322L706 410L742 670Z',
        kit.applyLight(scene, COLORS.stone, -0.7),
      ),
      kit.drawPath(
        'M516 676L524 450L570 352L640 322L706 410L742 670Z',
        kit.applyLight(scene, COLORS.stone, 0.2),
      ),
      kit.drawRect(562, 440, 120, 130, '#3c5a56'),
      kit.drawStroke(
        'M570 448h104v114h-104ZM592 476h60M586 500h72M586 518h72M602 536h40',
        '#e3c77a',
        3,
      ),
      kit.mapRange(16, (index) =>
        kit.drawCircle(
          620 + Math.cos(index * 0.393) * 36,
          646 + Math.sin(index * 0.393) * 36,
          index % 2 ? 7 : 13,
          index % 2 ? COLORS.white : scene.palette.conifer,
        ),
      ),
      kit.drawPath('M620 676l-18 36h14ZM620 676l20 36h-14Z', COLORS.red),
      [530, 700, 728].map(drawCandle),
      kit.drawSunbeams(scene),
      kit.drawTrees(scene, 'oak', '60,740,600'),
      kit.drawFlowers(scene, { right: 400, colors: [COLORS.red] }),
      kit.drawFlowers(scene, { left: 800, colors: [COLORS.red, COLORS.white] }),
    ];
  },
);
