import { applyLight, COLORS } from './color.js';
import * as svg from './svg.js';

const WADER_COLORS = {
  stork: { body: COLORS.white, neck: COLORS.white, tail: '#22252e', bill: COLORS.red },
  heron: { body: '#9fb0c2', neck: '#eef1f4', tail: '#4c5a70', bill: '#e0a030' },
  crane: { body: '#a9b2bd', neck: '#2a2e38', tail: '#565e6c', bill: '#6b6350' },
};

export function drawWader(scene, { kind = 'heron', ...sprite }) {
  const { body, neck, tail, bill } = WADER_COLORS[kind];
  return svg.drawSprite(sprite, [
    svg.drawStroke('M-2-42L-4-20L-2 0M3-42L7-22L3 0', applyLight(scene, bill, -0.4), 1.5),
    svg.drawStroke('M12-58Q22-66 15-78Q10-92 18-94', applyLight(scene, neck), 5.5),
    svg.drawPath('M19-60Q14-40-6-40L-30-38Q-16-68 10-65Z', applyLight(scene, body)),
    svg.drawPath('M6-54Q-2-40-33-33Q-26-48-16-55Q-8-48 6-54Z', applyLight(scene, tail)),
    svg.drawPath('M21-96.5L40-90L21-92Z', applyLight(scene, bill)),
    svg.drawEllipse(18, -94, 5, 3.6, applyLight(scene, neck)),
    kind === 'crane' && [
      svg.drawStroke('M17-93Q12-90 13-82', applyLight(scene, COLORS.white), 2),
      svg.drawEllipse(18, -97, 2.6, 1.2, COLORS.red),
    ],
    svg.drawCircle(19.5, -94.5, 0.8, '#111'),
  ]);
}

/** Draws swans at `positions`: 'x,y,size' triples. A negative size faces left. */
export const drawSwans = (scene, positions) =>
  svg
    .parsePoints(positions)
    .map(([x, y, size]) =>
      svg.drawSprite({ x, y, size: Math.abs(size), isFlipped: size < 0 }, [
        svg.drawEllipse(-8, 12, 56, 13, scene.palette.sun, 0.25),
        svg.drawStroke('M-120 6H-70M40 8H84', scene.palette.sun, 3, 0.5),
        svg.drawStroke('M32-14Q46-30 32-58Q22-92 44-90', applyLight(scene, COLORS.white), 13),
        svg.drawPath('M50-95L70-78L47-83Z', applyLight(scene, '#f07a2c')),
        svg.drawPath(
          'M-74-38Q-50-28-30-34Q20-36 44-16Q46 2 24 2H-36Q-64-4-74-38Z',
          applyLight(scene, COLORS.white, -0.2),
        ),
        svg.drawPath(
          'M-58-54Q0-62 20-20Q-6-2-34-14Q-54-28-58-54Z',
          applyLight(scene, COLORS.white, 0.3),
        ),
      ]),
    );

export function drawDeer(scene, sprite) {
  const coat = '#b56a38';
  return svg.drawSprite(sprite, [
    svg.drawEllipse(0, 0, 40, 3, scene.palette.foliageShade, 0.3),
    svg.drawStroke('M-18-40L-17-20L-14 0M14-40L19 0', applyLight(scene, coat, -0.8), 3),
    svg.drawStroke('M-24-42L-29-20L-27 0M12-40L10 0', applyLight(scene, coat, -0.3), 3.4),
    svg.drawPath(
      'M-32-48Q-28-58-12-55L10-56Q16-64 18-76L12-85L22-80Q30-80 40-70Q36-66 29-68Q28-46 18-35Q0-31-16-36L-26-28Q-32-38-32-48Z',
      applyLight(scene, coat, 0.3),
    ),
    svg.drawStroke(
      'M23-80Q16-92 20-104M19-92L11-98M25-80Q30-92 28-102M29-92L35-97',
      applyLight(scene, COLORS.sand),
      1.6,
    ),
    svg.drawEllipse(-31, -47, 3, 6, applyLight(scene, COLORS.plaster)),
    svg.drawCircle(28, -75, 1.1, '#111'),
  ]);
}

/** Draws cows at `positions`: 'x,y,size' triples. A negative size faces left. */
export const drawCows = (scene, positions) =>
  svg
    .parsePoints(positions)
    .map(([x, y, size]) =>
      svg.drawSprite({ x, y, size: Math.abs(size), isFlipped: size < 0 }, [
        svg.drawEllipse(0, 0, 84, 7, scene.palette.foliageShade, 0.25),
        svg.drawStroke(
          'M-54-50L-58-4M-38-50V-4M26-50V-4M40-50L44-4',
          applyLight(scene, COLORS.white, -0.4),
          10,
        ),
        svg.drawPath(
          'M-66-84Q-64-98-44-97H36L66-80L54-48Q10-30-60-44Z',
          applyLight(scene, COLORS.white),
        ),
        svg.drawPath(
          'M-50-97H-12Q-4-66-28-62Q-54-64-50-97ZM14-97H36L72-82L94-42Q84-30 72-38L52-56Q14-56 14-97Z',
          applyLight(scene, '#262a33'),
        ),
        svg.drawStroke('M-64-90Q-76-70-72-44M66-80L58-92', applyLight(scene, '#262a33'), 5),
      ]),
    );
