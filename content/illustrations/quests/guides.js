import * as kit from '../kit/index.js';

const { COLORS, drawCircle, drawEllipse, drawPath, drawStroke } = kit;

const PORTRAIT_OUTLINE = 'M0 300A300 300 0 1 1 600 300A300 300 0 1 1 0 300Z';
const SKIN = '#f6c49c';
const SKIN_SHADE = '#e0a07a';
const INK = '#2a2230';

const definePortrait = (background, drawFigure) =>
  kit.defineScene({ width: 600, height: 600 }, (scene) =>
    kit.drawClipped(scene, PORTRAIT_OUTLINE, [
      kit.drawRect(0, 0, 600, 600, kit.createGradient(scene, background)),
      drawCircle(300, 290, 236, COLORS.white, 0.2),
      drawFigure(),
    ]),
  );

/** Draws `layers` and their mirror image about the portrait's vertical axis. */
const drawSymmetric = (layers) => [
  layers,
  kit.drawSprite({ x: 600, y: 0, isFlipped: true }, layers),
];

const drawNeck = () => drawPath('M256 380H344V470Q300 510 256 470Z', SKIN_SHADE);

const drawFace = () => [
  drawSymmetric([drawEllipse(190, 312, 21, 28, SKIN), drawEllipse(190, 312, 10, 15, SKIN_SHADE)]),
  drawPath('M192 260Q192 170 300 170T408 260V320Q404 432 300 436Q196 432 192 320Z', SKIN),
  drawPath('M380 200Q408 220 408 260V320Q404 432 300 436Q392 400 380 200Z', SKIN_SHADE, 0.5),
  drawSymmetric(drawEllipse(234, 344, 23, 16, '#f0806e', 0.45)),
  [254, 346].map((x) => [
    drawEllipse(x, 298, 11, 14, INK),
    drawCircle(x + 4, 292, 4, COLORS.white),
  ]),
  drawStroke('M286 338Q300 352 314 338', '#cf8660', 7),
];

const drawEyebrows = (color, width) =>
  drawSymmetric(drawStroke('M232 266Q252 252 274 262', color, width));

const drawSmile = (y) => [
  drawPath(`M262 ${y}Q300 ${y + 8} 338 ${y}Q332 ${y + 38} 300 ${y + 38}T262 ${y}Z`, '#8f2f38'),
  drawPath(
    `M268 ${y + 2}Q300 ${y + 9} 332 ${y + 2}L327 ${y + 14}Q300 ${y + 20} 273 ${y + 14}Z`,
    COLORS.white,
  ),
];

const SHOULDERS = 'M70 600Q84 480 230 450L300 490L370 450Q516 480 530 600Z';

const engineer = definePortrait(['#ffc978', '#f0803c'], () => [
  drawNeck(),
  drawPath(SHOULDERS, '#27456e'),
  drawPath('M240 446L300 476L360 446L336 600H264Z', COLORS.white),
  drawPath('M254 520L300 580L346 520V600H254Z', '#d9a441'),
  drawSymmetric([
    drawPath('M240 440L186 470L208 510L190 530L272 600Z', '#1a3152'),
    drawPath('M300 480L254 460V508Z', '#b8323a'),
  ]),
  drawCircle(300, 482, 13, '#8f2430'),
  drawFace(),
  drawSymmetric(
    drawPath(
      'M184 220H222Q206 290 220 330Q232 372 214 392Q182 370 192 300Q176 270 184 220Z',
      '#7a5238',
    ),
  ),
  drawEyebrows('#6a452e', 10),
  drawSmile(370),
  [254, 346].map((x) => kit.drawRing(x, 300, 31, '#a87420', 5)),
  drawStroke('M285 296Q300 286 315 296', '#a87420', 5),
  drawPath('M196 206L184 66Q300 36 416 66L404 206Z', '#262c3e'),
  drawPath('M214 200L206 66L238 60L242 200Z', '#3d4660'),
  drawPath('M192 166Q300 184 408 166L404 210H196Z', '#b8323a'),
  drawPath('M138 196Q300 222 462 196Q470 238 300 240T138 196Z', '#1a1f2e'),
]);

const baker = definePortrait(['#9fdcf0', '#3f97d8'], () => [
  drawStroke('M470 600L488 330', '#a8703c', 20),
  drawPath('M478 350L446 306L454 196Q498 160 538 202L530 312L498 352Z', '#dba562'),
  drawStroke('M476 214L472 300M510 216L505 300', '#c08848', 5),
  drawNeck(),
  drawPath(SHOULDERS, COLORS.plaster),
  drawPath('M206 540H394V600H206Z', '#b5703c'),
  drawSymmetric(drawStroke('M196 470L218 550', '#b5703c', 22)),
  drawPath('M236 440Q300 476 364 440L374 466L300 512L226 466Z', COLORS.red),
  drawPath('M300 496L270 552L300 540L330 556Z', '#c22f30'),
  drawFace(),
  drawPath(
    'M186 290Q170 220 210 196H390Q430 220 414 290Q396 270 388 240Q360 256 336 232Q310 262 280 234Q246 258 214 240Q206 270 186 290Z',
    '#cf7230',
  ),
  drawEyebrows('#b55e26', 8),
  drawSymmetric(
    kit.parsePoints('228,336 244,344 230,352').map(([x, y]) => drawCircle(x, y, 3, '#c9784a')),
  ),
  drawSmile(368),
  kit
    .parsePoints('206,138,58 394,138,58 262,104,60 340,104,60')
    .map(([x, y, radius]) => drawCircle(x, y, radius, COLORS.white)),
  drawPath('M196 150H404V218Q300 196 196 218Z', COLORS.white),
  drawStroke('M198 184Q300 162 402 184M250 124L256 160M350 124L344 160M300 112V154', '#d5deeb', 6),
]);

const captain = definePortrait(['#8fe0cf', '#1f9a98'], () => [
  drawNeck(),
  drawPath(SHOULDERS, '#1c2f5c'),
  drawPath('M244 446L300 480L356 446L300 590Z', COLORS.white),
  drawPath('M286 482H314L318 560L300 590L282 560Z', INK),
  drawSymmetric([
    drawPath('M244 442L200 470L216 510L204 526L296 596Z', '#132244'),
    drawStroke('M132 504L184 476M142 520L192 494', COLORS.yellow, 9),
  ]),
  drawFace(),
  drawPath(
    'M188 236H210Q204 340 244 352Q300 340 356 352Q396 340 390 236H412V340Q408 470 300 478Q192 470 188 340Z',
    '#e6eaf2',
  ),
  drawPath('M268 380H332Q326 416 300 416T268 380Z', '#8f2f38'),
  drawSymmetric(
    drawPath('M300 352Q262 336 244 366Q232 378 218 370Q236 408 300 378Z', COLORS.white),
  ),
  drawEllipse(300, 338, 21, 17, '#eda884'),
  drawEyebrows(COLORS.white, 14),
  drawPath('M192 196Q130 160 164 126Q300 50 436 126Q470 160 408 196Z', COLORS.white),
  drawPath('M188 176Q300 150 412 176V226H188Z', '#1c2f5c'),
  drawPath('M180 226Q300 190 420 226Q400 250 300 250T180 226Z', '#10182e'),
  drawStroke('M196 214Q300 186 404 214', COLORS.yellow, 7),
  drawCircle(300, 146, 36, '#1c2f5c'),
  drawStroke('M300 126V168M289 136H311M280 153Q300 184 320 153', COLORS.yellow, 6),
]);

const crane = definePortrait(['#e4f0a0', '#5cae62'], () => [
  drawPath('M60 600Q90 480 220 470H330Q420 490 440 600Z', '#aab5c4'),
  drawStroke('M130 570q24 26 48 0q24 26 48 0q24 26 48 0q24 26 48 0q24 26 48 0', '#8593a8', 7),
  drawPath('M168 230Q150 330 216 400Q228 440 214 490H334Q340 400 306 320Z', COLORS.white),
  drawPath('M236 300Q236 370 268 410Q280 450 268 490H334Q340 400 318 300Z', '#303648'),
  drawPath('M350 268L526 296Q440 326 340 316Z', '#d9922c'),
  drawCircle(266, 230, 106, '#303648'),
  drawPath(
    'M300 190Q230 150 170 186Q140 260 180 340L236 330Q230 290 290 280Q340 240 300 190Z',
    COLORS.white,
  ),
  drawPath('M196 150Q266 92 340 154Q270 176 196 150Z', COLORS.red),
  drawPath('M352 216Q470 238 560 280Q440 292 326 284Q356 256 352 216Z', COLORS.yellow),
  drawStroke('M312 272Q322 290 350 288', '#b9741c', 6),
  drawCircle(276, 226, 25, '#f09a2c'),
  drawCircle(278, 226, 18, INK),
  drawCircle(284, 218, 7, COLORS.white),
  drawEllipse(244, 274, 20, 13, '#f0806e', 0.5),
  drawPath('M202 440Q270 464 342 436L348 484Q270 512 196 488Z', COLORS.blue),
  drawPath('M300 480L346 470L390 566L338 582Z', '#1450a8'),
  drawStroke('M206 466Q270 488 340 462M334 548L372 535', COLORS.white, 8),
]);

export const GUIDE_SCENES = {
  'guide-engineer': engineer,
  'guide-baker': baker,
  'guide-captain': captain,
  'guide-crane': crane,
};
