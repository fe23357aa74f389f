title_pl: Pomnik Piekarczyka w Elblągu
title_en: Baker’s Boy statue, Elbląg
type_pl: Pomnik
type_en: Statue
category_id: heritage
municipality_id: elblag
locality: Elbląg
lat: 54.16108
lon: 19.39565
accuracy_m: 50
is_approximate: true
address: Brama Targowa, Stary Rynek, Elbląg
artwork: town-gate
description_pl: >-
  Ulubiony bohater elblążan stoi przy Bramie Targowej. Według legendy 8 marca 1521 roku ten
  czeladnik piekarski przeciął łopatą liny, na których wisiała krata bramy, i zatrzymał w ten
  sposób atak Krzyżaków.

  Od niego wzięła nazwę Ścieżka Piekarczyka, trasa spacerowa po Starym Mieście z piętnastoma
  tablicami. Drogę wskazują znaki łopaty umieszczone w bruku.
description_en: >-
  Elbląg’s favourite hero, known in Polish as Piekarczyk, stands beside the Market Gate. Legend
  says that on 8 March 1521 this baker’s boy cut the portcullis ropes with his shovel, and so
  stopped an attack by the Teutonic Knights.

  A walking trail round the Old Town is named after him. It has fifteen information boards, and
  shovel marks in the paving show the way.
sources:
  - dziennikelblaski.pl, art. 703439
  - portel.pl, art. 127442
  - elblag.net, art. 4586
  - pl.wikipedia.org/wiki/Brama_Targowa_w_Elblągu
