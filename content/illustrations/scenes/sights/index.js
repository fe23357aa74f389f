import { buczyniecHistoryRoom } from './buczyniecHistoryRoom.js';
import { elblagBakerStatue } from './elblagBakerStatue.js';
import { elblagCathedral } from './elblagCathedral.js';
import { elblagChurchPath } from './elblagChurchPath.js';
import { elblagGaleriaEl } from './elblagGaleriaEl.js';
import { elblagMarketGate } from './elblagMarketGate.js';
import { elblagMuseum } from './elblagMuseum.js';
import { ilawaTownHall } from './ilawaTownHall.js';
import { kamieniecPalace } from './kamieniecPalace.js';
import { karnityPalace } from './karnityPalace.js';
import { lakeDruzno } from './lakeDruzno.js';
import { lakeJeziorak } from './lakeJeziorak.js';
import { moragDohnaPalace } from './moragDohnaPalace.js';
import { moragTownHall } from './moragTownHall.js';
import { ostrodaBismarckTower } from './ostrodaBismarckTower.js';
import { ostrodaCastle } from './ostrodaCastle.js';
import { paslekCastle } from './paslekCastle.js';
import { raczkiDepression } from './raczkiDepression.js';
import { szymbarkCastle } from './szymbarkCastle.js';
import { taborzPines } from './taborzPines.js';
import { truso } from './truso.js';

export const SIGHT_SCENES = {
  'buczyniec-history-room': buczyniecHistoryRoom,
  'elblag-baker-statue': elblagBakerStatue,
  'elblag-cathedral': elblagCathedral,
  'elblag-church-path': elblagChurchPath,
  'elblag-galeria-el': elblagGaleriaEl,
  'elblag-market-gate': elblagMarketGate,
  'elblag-museum': elblagMuseum,
  'ilawa-town-hall': ilawaTownHall,
  'kamieniec-palace': kamieniecPalace,
  'karnity-palace': karnityPalace,
  'lake-druzno': lakeDruzno,
  'lake-jeziorak': lakeJeziorak,
  'morag-dohna-palace': moragDohnaPalace,
  'morag-town-hall': moragTownHall,
  'ostroda-bismarck-tower': ostrodaBismarckTower,
  'ostroda-castle': ostrodaCastle,
  'paslek-castle': paslekCastle,
  'raczki-depression': raczkiDepression,
  'szymbark-castle': szymbarkCastle,
  'taborz-pines': taborzPines,
  truso,
};
