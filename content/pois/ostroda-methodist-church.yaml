title_pl: Kościół ewangelicko-metodystyczny w Ostródzie
title_en: Methodist church, Ostróda
type_pl: Kościół z wieżą widokową
type_en: Church with a viewpoint
category_id: church
municipality_id: ostroda
locality: Ostróda
lat: 53.6992
lon: 19.963
accuracy_m: 300
is_approximate: true
address: ul. Sienkiewicza, Ostróda
description_pl: >-
  Neogotycki kościół stoi na wysokiej skarpie nad starą częścią miasta. Jego budowę rozpoczęto w
  1907 roku według projektu berlińskiego architekta Oskara Hossfelda. Wnętrze z drewnianymi
  emporami mieści ponad 1400 osób, a organy powstały w Elblągu.

  Masywną wieżę z podwójnym hełmem widać z daleka. Urządzono w niej punkt widokowy na Ostródę i
  Jezioro Drwęckie.
description_en: >-
  This neo-Gothic church stands on a high bank above the old part of town. It was begun in 1907 to
  a design by the Berlin architect Oskar Hossfeld. The interior, with its wooden galleries, holds
  more than 1,400 people, and the organ was built in Elbląg.

  The massive tower with its double spire can be seen from afar, and has a viewpoint over Ostróda
  and Lake Drwęckie.
sources:
  - mazury.travel/rowery/miejsce/ostroda/
  - encyklopedia.warmia.mazury.pl, "Kościół ewangelicko-metodystyczny w Ostródzie"
