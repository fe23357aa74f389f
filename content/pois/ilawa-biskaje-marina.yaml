title_pl: Przystań Biskaje w Iławie
title_en: Biskaje marina, Iława
type_pl: Przystań i czarter
type_en: Marina and charter
category_id: marina
municipality_id: ilawa
locality: Iława
lat: 53.61497
lon: 19.56327
accuracy_m: 20
website: https://biskaje.pl
description_pl: >-
  Przystań z czarterem jachtów i slipem, na wschodnim brzegu Jezioraka w północnej części Iławy.
description_en: >-
  A marina with a slipway and yachts for charter, on the east shore of Lake Jeziorak in the north
  of Iława.
sources:
  - OpenStreetMap
