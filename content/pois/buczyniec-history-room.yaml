title_pl: Izba Historii Kanału Elbląskiego
title_en: Elbląg Canal History Room
type_pl: Wystawa
type_en: Exhibition
category_id: museum
municipality_id: paslek
locality: Buczyniec
lat: 53.97751
lon: 19.61876
accuracy_m: 80
artwork: village
description_pl: >-
  Zanim zobaczysz statek na trawie, dowiedz się, jak to działa. Izba Historii istnieje od 1998
  roku, a od 2016 mieści się w budynku wzorowanym na okolicznych domach podcieniowych, tuż przy
  szczycie pochylni.

  Wystawa zajmuje dwie kondygnacje. Oryginalnych eksponatów jest niewiele, są za to stanowiska
  interaktywne i powiększone kopie rysunków Steenkego. W sali kinowej można obejrzeć film
  dokumentalny o kanale, a najmłodsi mają własny kącik.
description_en: >-
  Before you watch a boat cross the grass, find out how it is done. The History Room was founded
  in 1998, and since 2016 has had a home at the top of the plane, modelled on the region’s arcaded
  houses.

  The exhibition fills two floors. There are few original objects, but plenty of interactive
  displays and enlarged copies of Steenke’s drawings. A small cinema shows a documentary about the
  canal, and children have a corner of their own.
key_figures:
  - label_pl: Założona
    label_en: Founded
    value_pl: '1998'
    value_en: '1998'
  - label_pl: Nowy budynek
    label_en: New building
    value_pl: '2016'
    value_en: '2016'
sources:
  - portel.pl/spoleczenstwo/izba-pelna-skarbow/130002
  - kanalelblaski.eu, art. 1553
  - github.com/TomashWCH/atrakcje-polska
