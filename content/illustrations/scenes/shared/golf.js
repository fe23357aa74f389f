import * as kit from '../../kit/index.js';

const { COLORS } = kit;

export const golf = kit.defineScene({ palette: 'day', horizon: 440, sun: [250, -40] }, (scene) => [
  kit.drawSky(scene),
  kit.drawHills(scene, { y: 470, height: 110 }),
  kit.drawForest(scene, { y: 490, size: 90, haze: 0.35 }),
  kit.drawMeadow(scene, { outline: 'M0 480Q300 460 600 490T1200 476V900H0Z' }),
  kit.drawCottage(kit.createView(scene, { x: 850, y: 505, scale: 12, yaw: -24 }), {
    roofColor: COLORS.slate,
  }),
  kit.drawMeadow(scene, { outline: 'M0 560Q300 520 700 560T1200 540V900H0Z', shade: 0.12 }),
  kit.drawEllipse(600, 660, 400, 92, '#6db650'),
  kit.drawEllipse(600, 656, 370, 78, '#a5d964'),
  kit.drawGround(
    scene,
    'M90 790Q140 740 280 770T480 810Q470 860 330 846T90 790ZM900 590Q980 560 1100 580Q1160 610 1060 616T900 590Z',
  ),
  kit.drawTrees(scene, 'pine', '110,600,380 230,570,280'),
  kit.drawEllipse(700, 660, 16, 5, scene.palette.foliageShade),
  kit.drawStroke('M700 660V340', COLORS.white, 6),
  kit.drawPath('M703 340Q750 350 800 378Q750 392 703 412Z', COLORS.red),
  kit.drawPerson(scene, { x: 470, y: 680, size: 240, color: COLORS.yellow }),
  kit.drawStroke('M473 564L526 676h14', COLORS.steel, 4),
  kit.drawCircle(590, 672, 7, COLORS.white),
  kit.drawReeds(scene, { left: 960, right: 1210, size: 130 }),
]);
