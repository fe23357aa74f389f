title_pl: Kościół Przemienienia Pańskiego w Iławie
title_en: Church of the Transfiguration, Iława
type_pl: Kościół gotycki
type_en: Gothic church
category_id: church
municipality_id: ilawa
locality: Iława
lat: 53.59681
lon: 19.55977
accuracy_m: 50
description_pl: >-
  Gotycki kościół zaczęto budować w 1317 roku, ledwie dwanaście lat po lokacji Iławy, a ukończono
  osiem lat później. Wieża pochodzi z 1550 roku.
description_en: >-
  This Gothic church was begun in 1317, just twelve years after Iława received its charter, and
  finished eight years later. The tower dates from 1550.
sources:
  - ilawa.pl/page/71,zabytki.html
  - dobrzyki.pl/dobrzyki/113.html
  - OpenStreetMap
