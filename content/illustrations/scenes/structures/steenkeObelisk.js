import * as kit from '../../kit/index.js';

export const steenkeObelisk = kit.defineScene(
  { palette: 'day', horizon: 480, sun: [900, -40] },
  (scene) => {
    const view = kit.createView(scene, { x: 600, y: 720, scale: 215, yaw: 22 });
    const slope = kit.moveView(kit.createView(scene, { x: 270, y: 560, scale: 15, yaw: 10 }), {
      pitch: 7,
    });
    const granite = '#a9a4ab';
    const inscription = kit.moveView(view, { y: -0.26 });
    const drawShaftSide = (yaw) => [
      kit.drawFace(
        kit.moveView(view, { yaw }),
        kit.parsePoints('-0.29,-0.29,0.48 0.29,-0.29,0.48 0.2,-0.2,1.95 -0.2,-0.2,1.95'),
        granite,
      ),
      kit.drawFace(
        kit.moveView(view, { yaw }),
        kit.parsePoints('-0.2,-0.2,1.95 0.2,-0.2,1.95 0,0,2.2'),
        granite,
      ),
    ];
    return [
      kit.drawSky(scene, '260,230,120'),
      kit.drawForest(scene, { y: 570, endY: 480, size: 150, haze: 0.4 }),
      kit.drawMeadow(scene, { outline: 'M0 572Q500 490 1200 480V900H0Z' }),
      kit.drawTrack(slope, { start: -22, end: 26 }),
      kit.drawCarriage(slope),
      kit.drawGround(
        scene,
        'M310 720Q340 650 600 650T890 720Q880 790 720 806L780 900H460L490 806Q310 790 310 720Z',
      ),
      kit.drawShadow(view, { x: -0.7, y: -0.7, width: 1.4, depth: 1.4, height: 0.4 }),
      [0.72, 0.57, 0.42].map((radius, step) =>
        kit.drawBlock(view, {
          x: -radius,
          y: -radius,
          z: step * 0.16,
          width: radius * 2,
          depth: radius * 2,
          height: 0.16,
          color: granite,
        }),
      ),
      [0, -90].map(drawShaftSide),
      [0.08, 0.14, 0.11, 0.15, 0.13, 0.07].map((half, row) =>
        kit.drawBeam(
          inscription,
          `${-half},0,${1.55 - row * 0.12} ${half},0,${1.55 - row * 0.12}`,
          '#57525c',
          0.022,
        ),
      ),
      kit.drawTrees(scene, 'oak', '1110,650,620'),
      kit.drawFlowers(scene, { right: 420, count: 60 }),
      kit.drawFlowers(scene, { left: 820, count: 50 }),
    ];
  },
);
