import * as kit from '../../kit/index.js';

export const taborzPines = kit.defineScene(
  { palette: 'golden', horizon: 600, sun: [690, 330] },
  (scene) => {
    const drawTrunk = ([x, y, width]) => [
      kit.drawPath(
        `M${x - width} ${y}Q${x - width * 0.6} ${y - 30} ${x - width * 0.4} 0h${width * 0.8}Q${x + width * 0.6} ${y - 30} ${x + width} ${y}Z`,
        kit.createGradient(scene, ['#d9793a', '#9a5030', '#46302c']),
      ),
      kit.mapRange(40, () =>
        kit.drawStroke(
          `M${x + scene.random(-0.35, 0.35) * width} ${scene.random(0, y - 50)}v30`,
          '#3a2024',
          2.5,
          0.35,
        ),
      ),
    ];
    return [
      kit.drawSky(scene, '520,140,50'),
      kit.drawForest(scene, { y: 625, size: 300, haze: 0.72, kinds: ['pine'] }),
      kit.drawMeadow(scene, { y: 620, shade: 0.12 }),
      kit.drawTrees(
        scene,
        'pine',
        '110,640,440 330,636,420 470,640,470 760,636,450 900,640,430 1080,640,480',
        0.4,
      ),
      kit.drawGround(scene, 'M590 622H620Q580 680 680 740T720 900H420Q560 800 540 730T590 622Z'),
      kit.drawTrees(scene, 'pine', '410,700,600 800,710,620 250,690,560 950,690,540'),
      kit.drawSunbeams(scene),
      kit.drawPeople(scene, '590,700,64 618,704,44', 'point'),
      kit.parsePoints('130,860,50 1080,880,58').map(drawTrunk),
      kit.drawTrees(scene, 'bush', '290,800,56 900,810,60 40,920,110 1190,930,110'),
    ];
  },
);
