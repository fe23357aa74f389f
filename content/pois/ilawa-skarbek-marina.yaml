title_pl: Przystań Skarbek w Iławie
title_en: Skarbek marina, Iława
type_pl: Przystań i czarter
type_en: Marina and charter
category_id: marina
municipality_id: ilawa
locality: Iława
lat: 53.61684
lon: 19.56257
accuracy_m: 20
website: https://www.przystanskarbek.pl
description_pl: >-
  Przystań z czarterem jachtów na wschodnim brzegu Jezioraka, w północnej części Iławy.
description_en: >-
  A marina with yachts for charter on the east shore of Lake Jeziorak, in the north of Iława.
sources:
  - OpenStreetMap
