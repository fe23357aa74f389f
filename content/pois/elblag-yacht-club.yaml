title_pl: Jachtklub Elbląg
title_en: Elbląg Yacht Club
type_pl: Port jachtowy
type_en: Marina
category_id: marina
municipality_id: elblag
locality: Elbląg
lat: 54.17541
lon: 19.38508
accuracy_m: 20
description_pl: >-
  Port jachtowy na rzece Elbląg, około dwóch kilometrów na północ od Starego Miasta, w drodze na
  Zalew Wiślany.
description_en: >-
  A marina on the Elbląg river, about two kilometres north of the Old Town, on the way to the
  Vistula Lagoon.
sources:
  - polskieszlakiwodne.pl/2024/09/10
  - OpenStreetMap
