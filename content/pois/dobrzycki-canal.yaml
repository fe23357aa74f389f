title_pl: Kanał Dobrzycki
title_en: Dobrzycki Canal
type_pl: Średniowieczny kanał
type_en: Medieval canal
category_id: monument
municipality_id: zalewo
locality: Dobrzyki
lat: 53.8115
lon: 19.59316
accuracy_m: 30
description_pl: >-
  Najstarszy żeglowny kanał w Polsce przekopano w latach trzydziestych czternastego wieku, ponad
  pięćset lat przed Kanałem Elbląskim. Ma około dwóch i pół kilometra długości i łączy Jeziorak z
  jeziorem Ewingi, a tym samym Iławę z Zalewem. Oba miasta otrzymały prawa miejskie w tym samym,
  1305 roku.

  Dziś jest najstarszą częścią systemu Kanału Elbląskiego. W Dobrzykach można zobaczyć replikę
  kamiennego mostu, zbudowaną w 2009 roku.
description_en: >-
  Poland’s oldest navigable canal was dug in the 1330s, more than five hundred years before the
  Elbląg Canal. About two and a half kilometres long, it joins Lake Jeziorak to Lake Ewingi, and
  so Iława to Zalewo. Both towns received their charters in the same year, 1305.

  Today it is by far the oldest part of the Elbląg Canal system. At Dobrzyki, look out for the
  replica of a stone bridge, built in 2009.
key_figures:
  - label_pl: Długość
    label_en: Length
    value_pl: ok. 2,6 km
    value_en: c. 2.6 km
  - label_pl: Powstał
    label_en: Dug
    value_pl: XIV w.
    value_en: 14th century
sources:
  - dobrzyki.pl/dobrzyki/113.html
  - historia.bibliotekaelblaska.pl/haslo/zalewo
  - zalewo.pl/index.php/component/k2/itemlist/category/18-turystyka
  - cyfrowewm.pl/obiekt/731/pochylnia-caluny-nowe
  - OpenStreetMap
