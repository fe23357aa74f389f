import fc from 'fast-check';
import { calculateBounds, expandPadding } from './bounds.js';
import { fitCamera, projectToScreen } from './projection.js';

const SIZE = { width: 320, height: 480 };
const PADDING = expandPadding({ top: 100, bottom: 40 }, 10);
const positionArbitrary = fc.record({
  lat: fc.double({ min: 53.5, max: 54.3, noNaN: true }),
  lon: fc.double({ min: 19.2, max: 20.25, noNaN: true }),
});

test('a fitted camera shows every position inside the padding', () => {
  fc.assert(
    fc.property(fc.array(positionArbitrary, { minLength: 1 }), (positions) => {
      const camera = fitCamera(calculateBounds(positions), SIZE, PADDING);
      const outsidePoints = positions
        .map((position) => projectToScreen(position, camera))
        .filter(({ x, y }) => x < 9.9 || x > 310.1 || y < 109.9 || y > 430.1);
      expect(outsidePoints).toEqual([]);
    }),
  );
});

test('a single position is centred in the area that the padding leaves', () => {
  const position = { lat: 53.98, lon: 19.62 };
  const camera = fitCamera(calculateBounds([position]), SIZE, PADDING);
  expect(projectToScreen(position, camera)).toEqual({
    x: expect.closeTo(160, 1),
    y: expect.closeTo(270, 1),
  });
});
