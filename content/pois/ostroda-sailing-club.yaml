title_pl: Klub Żeglarski Ostróda
title_en: Ostróda Sailing Club
type_pl: Przystań klubowa
type_en: Club marina
category_id: marina
municipality_id: ostroda
locality: Ostróda
lat: 53.7013
lon: 19.95008
accuracy_m: 20
description_pl: >-
  Klubowa przystań na południowym brzegu Jeziora Drwęckiego, około dwustu metrów od stacji
  kolejowej.
description_en: >-
  A club marina on the south shore of Lake Drwęckie, about two hundred metres from the railway
  station.
sources:
  - oberlandkanal.info.pl, "Rejs Ostróda - Krynica Morska - Frombork"
  - OpenStreetMap
