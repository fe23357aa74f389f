import * as kit from '../kit/index.js';
import { createElevation, DIAGRAM_COLORS, drawArrow, drawLabel, drawStepNumber } from './labels.js';

const { soil, water } = DIAGRAM_COLORS;

const ROW_HEIGHT = 290;
const LOWER_LEVEL = 205;
const UPPER_LEVEL = 125;
const BED_LEVEL = 245;
const LOWER_GATE_X = 650;
const UPPER_GATE_X = 970;

const STEPS = [
  {
    pl: 'Statek wpływa do śluzy',
    en: 'The boat enters the lock',
    level: LOWER_LEVEL,
    shipX: 735,
    openGateX: LOWER_GATE_X,
    arrow: { x: 918, y: 160 },
  },
  {
    pl: 'Woda podnosi statek',
    en: 'Rising water lifts the boat',
    level: 160,
    shipX: 808,
    arrow: { x: 808, y: 50, rotation: -90 },
    isFilling: true,
  },
  {
    pl: 'Statek płynie dalej',
    en: 'The boat sails on',
    level: UPPER_LEVEL,
    shipX: 930,
    openGateX: UPPER_GATE_X,
    arrow: { x: 1120, y: 80 },
  },
];

function drawGate(x, isOpen) {
  const top = UPPER_LEVEL - 30;
  if (isOpen)
    return kit.drawStroke(`M${x - 10} ${top}h20V${BED_LEVEL}h-20Z`, kit.COLORS.timber, 3, 0.6);
  return [
    kit.drawRect(x - 10, top, 20, BED_LEVEL - top, kit.COLORS.timber),
    kit.drawStroke(`M${x - 14} ${top}h28`, kit.COLORS.steel, 8),
  ];
}

function drawStep(scene, step, index) {
  const { level, shipX, openGateX, arrow, isFilling } = step;
  const surface = `M0 ${LOWER_LEVEL}H${LOWER_GATE_X}V${level}H${UPPER_GATE_X}V${UPPER_LEVEL}H1200`;
  const bed = `M0 ${BED_LEVEL}H1010L1040 180H1200V${ROW_HEIGHT - 14}H0Z`;
  return kit.drawSprite({ x: 0, y: 22 + index * ROW_HEIGHT }, [
    kit.drawRect(0, 0, 1200, ROW_HEIGHT - 14, '#cde6f8'),
    kit.drawRect(LOWER_GATE_X, UPPER_LEVEL - 18, UPPER_GATE_X - LOWER_GATE_X, 140, '#a9a89f'),
    kit.drawPath(`${surface}V${BED_LEVEL}H0Z`, kit.createGradient(scene, water)),
    [LOWER_GATE_X, UPPER_GATE_X].map((x) => drawGate(x, x === openGateX)),
    kit.drawPath(bed, kit.createGradient(scene, soil)),
    kit.drawShip(createElevation(scene, { x: shipX, y: level + 3, scale: 13.5 })),
    drawArrow({ ...arrow, size: 70 }),
    isFilling && drawArrow({ x: 955, y: 215, size: 90, rotation: 180 }, kit.COLORS.white),
    drawStepNumber(index + 1, 62, 112),
    drawLabel({ ...step, x: 112, y: 104, anchor: 'start' }),
  ]);
}

export const lockDiagram = kit.defineScene({ sun: [200, -100] }, (scene) => [
  kit.drawRect(0, 0, 1200, 900, kit.COLORS.white),
  STEPS.map((step, index) => drawStep(scene, step, index)),
]);
