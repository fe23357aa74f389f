title_pl: Radisson Blu Resort Ostróda Mazury
title_en: Radisson Blu Resort Ostróda Mazury
type_pl: Hotel
type_en: Hotel
category_id: hotel
municipality_id: ostroda
locality: Ostróda
lat: 53.701
lon: 19.954
accuracy_m: 1500
is_approximate: true
address: Radisson Blu Resort, Ostróda
description_pl: >-
  Hotel wypoczynkowy z centrum konferencyjnym, położony nad jeziorem w Ostródzie.
description_en: >-
  A resort hotel with a conference centre on Ostróda’s lakefront.
sources:
  - trolleygirl.de/tipps-fuer-den-urlaub-in-masuren-und-ermland/
