title_pl: Ekomarina Siemiany
title_en: Ekomarina Siemiany
type_pl: Przystań żeglarska
type_en: Marina
category_id: marina
municipality_id: gmina-ilawa
locality: Siemiany
lat: 53.73811
lon: 19.58728
accuracy_m: 20
phone: '+48 601 743 919'
description_pl: >-
  Przystań ze slipem w Siemianach, letniskowej wsi na zachodnim brzegu Jezioraka, w Parku
  Krajobrazowym Pojezierza Iławskiego.
description_en: >-
  A marina with a slipway at Siemiany, a summer village on the west shore of Lake Jeziorak, in the
  Iława Lakeland Landscape Park.
sources:
  - podomega.pl/index.php/czartery/mapa-jeziora
  - encyklopedia.warmia.mazury.pl, "Szlak pieszy Iława - Siemiany"
  - OpenStreetMap
