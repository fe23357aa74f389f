title_pl: Wieża Bismarcka w Ostródzie
title_en: Bismarck Tower, Ostróda
type_pl: Wieża widokowa
type_en: Lookout tower
category_id: viewpoint
municipality_id: ostroda
locality: Ostróda
lat: 53.7074
lon: 19.9495
accuracy_m: 400
is_approximate: true
address: Park Collisa, Ostróda
description_pl: >-
  Wieżę z nieociosanych granitowych głazów otwarto w 1902 roku w parku Collisa, na północnym brzegu
  Jeziora Drwęckiego. Była jedną z ponad 230, które postawiono ku czci kanclerza Ottona von
  Bismarcka, i jedną z pierwszych w Prusach Wschodnich.

  Ma 21 metrów wysokości, a po renowacji znów służy jako punkt widokowy. Przed wojną stała obok
  restauracja, a do pobliskiego pomostu przybijały statki wycieczkowe.
description_en: >-
  This tower of rough granite boulders opened in 1902 in Collis Park, on the north shore of Lake
  Drwęckie. It was one of more than 230 built in honour of Chancellor Otto von Bismarck, and among
  the first in East Prussia.

  It stands 21 metres tall and, now restored, serves as a viewpoint again. Before the war there
  was a restaurant beside it, and pleasure boats called at a jetty below.
key_figures:
  - label_pl: Wysokość
    label_en: Height
    value_pl: 21 m
    value_en: 21 m
  - label_pl: Otwarta
    label_en: Opened
    value_pl: '1902'
    value_en: '1902'
sources:
  - mazury.travel/rowery/miejsce/ostroda/
  - gazetaolsztynska.pl/ostroda/750185,Wieza-zelaznego-kanclerza-w-Ostrodzie.html
  - oberlandkanal.info.pl/przystan---wieza-bismarcka
  - OpenStreetMap
