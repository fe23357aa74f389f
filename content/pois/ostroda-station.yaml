title_pl: Stacja kolejowa Ostróda
title_en: Ostróda railway station
type_pl: Stacja kolejowa
type_en: Railway station
category_id: station
municipality_id: ostroda
locality: Ostróda
lat: 53.69968
lon: 19.95143
accuracy_m: 30
description_pl: >-
  Stacja leży tuż przy Jeziorze Drwęckim, niecały kilometr od zamku i przystani pasażerskiej.
  Kolej dotarła do Ostródy w 1872 roku i wkrótce zaczęła odbierać kanałowi ładunki.
description_en: >-
  The station is close to Lake Drwęckie, less than a kilometre from the castle and the passenger
  port. The railway reached Ostróda in 1872, and soon began to take the canal’s freight.
sources:
  - dziennikzwiazkowy.com/reportaze-2/150-lat-kanau-ostrodzko-elblskiego/
  - PLRailMap
