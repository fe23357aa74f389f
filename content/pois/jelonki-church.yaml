title_pl: Kościół w Jelonkach
title_en: Jelonki church
type_pl: Kościół gotycki
type_en: Gothic church
category_id: church
municipality_id: rychliki
locality: Jelonki
lat: 54.02887
lon: 19.56098
accuracy_m: 30
description_pl: >-
  Gotycki kościół z czternastego wieku stoi około półtora kilometra od pochylni Jelenie. W okolicy
  warto wypatrywać domów podcieniowych.
description_en: >-
  This fourteenth-century Gothic church stands about a kilometre and a half from the Jelenie
  plane. Look out for arcaded houses in the area.
sources:
  - variustur.pl/oferty/szlakiem-kanalu-elblaskiego/
  - OpenStreetMap
