title_pl: Ekomarina Iława
title_en: Ekomarina Iława
type_pl: Przystań żeglarska
type_en: Marina
category_id: marina
municipality_id: ilawa
locality: Iława
lat: 53.60436
lon: 19.55785
accuracy_m: 20
address: ul. Dąbrowskiego 11a, Iława
description_pl: >-
  Przystań na iławskim brzegu Jezioraka, naprzeciw wyspy Wielka Żuława.
description_en: >-
  A marina on the Iława shore of Lake Jeziorak, facing Wielka Żuława island.
sources:
  - eko-mazurymariny.pl/ilawa/wyswietl/156
  - OpenStreetMap
