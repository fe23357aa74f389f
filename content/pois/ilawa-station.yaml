title_pl: Stacja kolejowa Iława Główna
title_en: Iława Główna railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: ilawa
locality: Iława
lat: 53.58231
lon: 19.57368
accuracy_m: 30
description_pl: >-
  Neogotycki dworzec z 1905 roku sam jest wart obejrzenia. Krzyżują się tu linie z Warszawy do
  Gdańska i z Olsztyna do Torunia. Do stacji prowadzą dwa szlaki piesze: niebieski z Siemian i
  zielony Szlak Napoleoński.
description_en: >-
  The neo-Gothic station of 1905 is a sight in itself. The line from Warsaw to Gdańsk crosses the
  one from Olsztyn to Toruń here. Two walking trails lead to it: the blue trail from Siemiany and
  the green Napoleon Trail.
sources:
  - kochamywarmie.pl/2017/08/ilawa-w-dwa-dni-15-miejsc-ktore-warto_27.html
  - poznajmazury.pl/ilawa/opis/
  - encyklopedia.warmia.mazury.pl, "Szlak pieszy Iława - Siemiany"
  - szlaki.mazury.pl, szlak-111
  - PLRailMap
