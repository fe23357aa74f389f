title_pl: Stacja kolejowa Stare Jabłonki
title_en: Stare Jabłonki railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: gmina-ostroda
locality: Stare Jabłonki
lat: 53.69135
lon: 20.09366
accuracy_m: 30
description_pl: >-
  Stacja na linii z Ostródy do Olsztyna, blisko jeziora Szeląg Mały. To dobry początek wodnej
  wędrówki do Ostródy, liczącej około 18 kilometrów.
description_en: >-
  A stop on the line from Ostróda to Olsztyn, close to Lake Szeląg Mały. It is a good starting
  point for the water trail to Ostróda, about 18 kilometres long.
sources:
  - zajacepoznajaswiat.blogspot.com/2020/06/stare-jabonki-ostroda.html
  - PLRailMap
