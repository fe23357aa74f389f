import { bridge } from './bridge.js';
import { campsite } from './campsite.js';
import { canal } from './canal.js';
import { castle } from './castle.js';
import { church } from './church.js';
import { cruise } from './cruise.js';
import { cycling } from './cycling.js';
import { forest } from './forest.js';
import { golf } from './golf.js';
import { hotel } from './hotel.js';
import { inclinedPlane } from './inclinedPlane.js';
import { information } from './information.js';
import { kayak } from './kayak.js';
import { lake } from './lake.js';
import { lock } from './lock.js';
import { marina } from './marina.js';
import { memorial } from './memorial.js';
import { museum } from './museum.js';
import { palace } from './palace.js';
import { port } from './port.js';
import { restaurant } from './restaurant.js';
import { station } from './station.js';
import { townGate } from './townGate.js';
import { townHall } from './townHall.js';
import { viewpoint } from './viewpoint.js';
import { village } from './village.js';
import { walking } from './walking.js';
import { wetland } from './wetland.js';

export const SHARED_SCENES = {
  bridge,
  campsite,
  canal,
  castle,
  church,
  cruise,
  cycling,
  forest,
  golf,
  hotel,
  'inclined-plane': inclinedPlane,
  information,
  kayak,
  lake,
  lock,
  marina,
  memorial,
  museum,
  palace,
  port,
  restaurant,
  station,
  'town-gate': townGate,
  'town-hall': townHall,
  viewpoint,
  village,
  walking,
  wetland,
};
