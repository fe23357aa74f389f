import * as svg from './svg.js';

export const MARK_ROTATION = -17;

// Each opening winds against its outline, so the nonzero fill rule leaves it transparent.
const createWindow = (x) =>
  `M${x} -128v46q0 10 10 10h34q10 0 10-10v-46q0-10-10-10h-34q-10 0-10 10Z`;
const createWheel = (x) =>
  `M${x - 52} 128a52 52 0 1 1 104 0a52 52 0 1 1-104 0ZM${x - 19} 128a19 19 0 1 0 38 0a19 19 0 1 0-38 0Z`;

const CABIN = 'M-236-46V-146q0-26 26-26H40V-212q0-24 24-24h62q20 0 26 20L200-46Z';
const HULL =
  'M-292-24H196Q270-26 334-62Q350-68 344-50Q300 58 196 58H-232Q-286 58-304-8Q-307-24-292-24Z';

/** Draws the boat of the app's mark, level and about 650 units wide, with its wheels on y = 180. */
export function drawMarkBoat(color) {
  const windows = [-200, -120, -40].map(createWindow).join('');
  const bridgeWindow = 'M72-194V-138q0 10 10 10h52q10 0 7-10L125-196q-2-8-10-8H82q-10 0-10 10Z';
  return svg.drawPath(
    CABIN + windows + bridgeWindow + HULL + [-150, 130].map(createWheel).join(''),
    color,
  );
}

/** Draws the app's mark around the origin: a boat on wheels that climbs an endless slope. */
export const drawMark = (boatColor, slopeColor) =>
  svg.drawSprite({ x: 0, y: 0, rotation: MARK_ROTATION }, [
    svg.drawRect(-900, 180, 1800, 800, slopeColor),
    svg.drawRect(-900, 180, 1800, 26, '#ffffff', 0.35),
    drawMarkBoat(boatColor),
  ]);
