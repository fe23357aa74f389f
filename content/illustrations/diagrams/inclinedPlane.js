import * as kit from '../kit/index.js';
import { createElevation, DIAGRAM_COLORS, drawArrow, drawLabel } from './labels.js';

const { accent, grass, soil, water } = DIAGRAM_COLORS;

const SLOPE_DEGREES = 18;
const TRACK_POINTS = '130 720L900 470Q930 462 960 474L1050 516';

const LABELS = [
  { pl: 'Statek na wózku', en: 'Boat on a carriage', x: 420, y: 300, leader: '420,364 520,500' },
  {
    pl: 'Siła wody ciągnie linę',
    en: 'Water power hauls the rope',
    x: 770,
    y: 150,
    anchor: 'end',
    leader: '786,184 902,310',
  },
  { pl: 'Dolny kanał', en: 'Lower canal', x: 30, y: 480, anchor: 'start', leader: '80,542 80,680' },
  {
    pl: 'Górny kanał',
    en: 'Upper canal',
    x: 1170,
    y: 600,
    anchor: 'end',
    leader: '1120,560 1120,500',
  },
  { pl: 'Lina', en: 'Rope', x: 800, y: 620, leader: '800,580 800,474' },
  {
    pl: 'Drugi wózek jedzie w dół',
    en: 'The other carriage goes down',
    x: 210,
    y: 790,
    anchor: 'start',
    leader: '350,748 330,640',
  },
];

export const inclinedPlaneDiagram = kit.defineScene({ sun: [200, -100] }, (scene) => {
  const createSlopeView = (x, y, scale) =>
    kit.moveView(createElevation(scene, { x, y, scale }), { pitch: SLOPE_DEGREES });
  const waterFill = kit.createGradient(scene, water);
  return [
    kit.drawRect(0, 0, 1200, 900, kit.createGradient(scene, ['#e3f1fb', '#b5dbf5', '#a5d2f2'])),
    kit.drawPath('M0 655H340L130 730H0ZM950 474H1200V526H1040Z', waterFill),
    kit.drawMachineHouse(createElevation(scene, { x: 900, y: 420, scale: 21 })),
    kit.drawPath('M720 534Q800 440 860 440H1200V474H960Z', '#8cc878'),
    kit.drawPath(`M0 720L${TRACK_POINTS}H1200V900H0Z`, kit.createGradient(scene, soil)),
    kit.drawStroke('M336 662L900 479Q930 471 950 480', grass, 18),
    kit.drawStroke(`M${TRACK_POINTS}`, kit.COLORS.steel, 6),
    kit.drawStroke('M700 506L880 448L963 353', accent, 6),
    kit.drawCarriage(createSlopeView(330, 653, 12), { isEmpty: true }),
    kit.drawCarriage(createSlopeView(600, 565, 17)),
    drawArrow({ x: 690, y: 396, size: 110, rotation: -SLOPE_DEGREES }),
    drawArrow({ x: 270, y: 600, size: 80, rotation: 180 - SLOPE_DEGREES }),
    LABELS.map(drawLabel),
  ];
});
