title_pl: Muzeum w Ostródzie
title_en: Ostróda Museum
type_pl: Muzeum
type_en: Museum
category_id: museum
municipality_id: ostroda
locality: Ostróda
lat: 53.70344
lon: 19.96121
accuracy_m: 50
address: ul. Mickiewicza 22, Ostróda
website: https://muzeumwostrodzie.pl
artwork: castle
description_pl: >-
  Muzeum w krzyżackim zamku opowiada o dziejach Ostródy, która prawa miejskie otrzymała w 1329
  roku, oraz jej okolic. Osobna wystawa przypomina pobyt Napoleona w 1807 roku.
description_en: >-
  The museum in the Teutonic castle tells the story of Ostróda, chartered in 1329, and of the
  country around it. A separate exhibition is devoted to Napoleon’s stay in 1807.
sources:
  - muzeumwostrodzie.pl/zamek-w-ostrodzie/
  - wyprawomaniak.pl/?p=96939
  - ostroda.pl, art. 1703
  - pl.wikipedia.org/wiki/Muzeum_w_Ostródzie
