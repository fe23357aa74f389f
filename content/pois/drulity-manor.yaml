title_pl: Pałac w Drulitach
title_en: Drulity Manor
type_pl: Pałac z parkiem
type_en: Manor and park
category_id: heritage
municipality_id: paslek
locality: Drulity
lat: 53.97071
lon: 19.63564
accuracy_m: 100
website: https://palacdrulity.pl
artwork: palace
description_pl: >-
  Rezydencja z połowy dziewiętnastego wieku, dziś w neobarokowej szacie, stoi około półtora
  kilometra od pochylni Buczyniec. Otacza ją park ze stawem i dwoma pomnikowymi bukami
  czerwonolistnymi. Sama wieś otrzymała przywilej lokacyjny w 1435 roku.
description_en: >-
  This manor of the 1850s, now in neo-Baroque dress, stands about a kilometre and a half from the
  Buczyniec plane. Its park has a pond and two protected copper beeches. The village received its
  charter in 1435.
sources:
  - palacdrulity.pl/palac-drulity/
  - pl.wikipedia.org/wiki/Pałac_w_Drulitach
