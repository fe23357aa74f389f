import { buczyniecGuardGate } from './buczyniecGuardGate.js';
import { buczyniecPlane } from './buczyniecPlane.js';
import { calunyPlane } from './calunyPlane.js';
import { dobrzyckiCanal } from './dobrzyckiCanal.js';
import { jeleniePlane } from './jeleniePlane.js';
import { karnityEmbankment } from './karnityEmbankment.js';
import { katyPlane } from './katyPlane.js';
import { ligowoGuardGate } from './ligowoGuardGate.js';
import { malaRusLock } from './malaRusLock.js';
import { milomlynGuardGate } from './milomlynGuardGate.js';
import { milomlynLock } from './milomlynLock.js';
import { olesnicaPlane } from './olesnicaPlane.js';
import { ostrodaLock } from './ostrodaLock.js';
import { ostrodaWinterPort } from './ostrodaWinterPort.js';
import { stareJablonkiTunnel } from './stareJablonkiTunnel.js';
import { steenkeObelisk } from './steenkeObelisk.js';
import { zagadkaGuardGate } from './zagadkaGuardGate.js';
import { zielonaLock } from './zielonaLock.js';

export const STRUCTURE_SCENES = {
  'buczyniec-guard-gate': buczyniecGuardGate,
  'buczyniec-plane': buczyniecPlane,
  'caluny-plane': calunyPlane,
  'dobrzycki-canal': dobrzyckiCanal,
  'jelenie-plane': jeleniePlane,
  'karnity-embankment': karnityEmbankment,
  'katy-plane': katyPlane,
  'ligowo-guard-gate': ligowoGuardGate,
  'mala-rus-lock': malaRusLock,
  'milomlyn-guard-gate': milomlynGuardGate,
  'milomlyn-lock': milomlynLock,
  'olesnica-plane': olesnicaPlane,
  'ostroda-lock': ostrodaLock,
  'ostroda-winter-port': ostrodaWinterPort,
  'stare-jablonki-tunnel': stareJablonkiTunnel,
  'steenke-obelisk': steenkeObelisk,
  'zagadka-guard-gate': zagadkaGuardGate,
  'zielona-lock': zielonaLock,
};
