title_pl: Port Iława
title_en: Port Iława
type_pl: Port jachtowy
type_en: Marina
category_id: marina
municipality_id: ilawa
locality: Iława
lat: 53.60007
lon: 19.55382
accuracy_m: 20
address: ul. Chodkiewicza 5, Iława
phone: '+48 602 744 992'
website: https://port-ilawa.pl
description_pl: >-
  Port na południowym krańcu Jezioraka, otwarty w 2015 roku. Można tu obejrzeć model pochylni
  Oleśnica, sto pięćdziesiąt razy mniejszy od oryginału.
description_en: >-
  A marina at the southern end of Lake Jeziorak, opened in 2015. It has a model of the Oleśnica
  inclined plane, a hundred and fifty times smaller than the real one.
sources:
  - kochamywarmie.pl/2017/08/ilawa-w-dwa-dni-15-miejsc-ktore-warto_27.html
  - OpenStreetMap
