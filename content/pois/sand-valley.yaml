title_pl: Pole golfowe Sand Valley
title_en: Sand Valley golf resort
type_pl: Ośrodek golfowy
type_en: Golf resort
category_id: hotel
municipality_id: paslek
locality: Pasłęk
lat: 54.06533
lon: 19.65875
accuracy_m: 3000
is_approximate: true
address: Sand Valley, Pasłęk
website: https://sandvalley.pl
artwork: golf
description_pl: >-
  Pole golfowe pod Pasłękiem, poprowadzone przez las, piaszczyste wydmy i dolinę rzeki. Goście
  nocują w willach w stylu skandynawskim.
description_en: >-
  A golf course outside Pasłęk, laid out through forest, over sand dunes and along a river. Guests
  stay in Scandinavian-style villas.
sources:
  - rp.pl, art. 301119855
  - sandvalley.pl/en/polish-perfection-pole-star/
  - GUGiK PRNG
