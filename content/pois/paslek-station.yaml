title_pl: Stacja kolejowa Pasłęk
title_en: Pasłęk railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: paslek
locality: Pasłęk
lat: 54.0555
lon: 19.65647
accuracy_m: 30
description_pl: >-
  Stacja w południowej części Pasłęka, przeszło kilometr od zamku i starówki. Do najbliższych
  pochylni jest stąd nieco ponad pięć kilometrów w linii prostej.
description_en: >-
  The station is on the south side of Pasłęk, over a kilometre from the castle and the old town.
  The nearest inclined planes are a little over five kilometres away as the crow flies.
sources:
  - PLRailMap
