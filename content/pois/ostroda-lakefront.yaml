title_pl: Molo i promenada w Ostródzie
title_en: Ostróda pier and promenade
type_pl: Promenada
type_en: Lakefront
category_id: viewpoint
municipality_id: ostroda
locality: Ostróda
lat: 53.7014
lon: 19.959
accuracy_m: 300
is_approximate: true
address: Molo, Ostróda
artwork: lake
description_pl: >-
  Promenada i molo nad Jeziorem Drwęckim to salon Ostródy. Można stąd patrzeć na żaglówki i statki
  wycieczkowe, a także na narciarzy wodnych, którzy mają na jeziorze własny wyciąg.
description_en: >-
  The promenade and pier on Lake Drwęckie are where Ostróda comes to stroll. Watch the yachts and
  pleasure boats, or the water-skiers, who have their own cableway on the lake.
sources:
  - trolleygirl.de/tipps-fuer-den-urlaub-in-masuren-und-ermland/
  - doczz.pl, art. 90846
  - OpenStreetMap
